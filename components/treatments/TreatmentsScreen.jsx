import { IconButton } from '@/components/ui/icon-button';
import { useHasLargeText } from '@/lib/theme';
import { isOngoing } from '@evenkeel/core/treatments/events';
import { isCoil } from '@evenkeel/core/treatments/hormones';
import { turnsOfRegimens } from '@evenkeel/core/treatments/regimens';
import { Stack } from 'expo-router';
import DoseFacts from '@/components/doses/DoseFacts';
import NoRemindersNotice from '@/components/reminders/NoRemindersNotice';
import DiaryOnItsWay from '@/components/sync/DiaryOnItsWay';
import CalendarDownload from '@/components/treatments/CalendarDownload';
import Cautions from '@/components/treatments/Cautions';
import Checks from '@/components/treatments/Checks';
import Comparison from '@/components/treatments/Comparison';
import Outcome from '@/components/treatments/Outcome';
import TreatmentCard from '@/components/treatments/TreatmentCard';
import { Button } from '@/components/ui/button';
import { View } from '@/components/ui/elements';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { PagedSection, Section } from '@/components/ui/section';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useNotificationAccess } from '@/hooks/reminders/useNotificationAccess';
import { useHasWholeDiary } from '@/hooks/sync/useHasWholeDiary';
import { useCautions } from '@/hooks/treatments/useTreatmentNotices';
import { useTreatments } from '@/hooks/treatments/useTreatments';
import { useToday } from '@/hooks/useClock';
import { openTreatment } from '@/lib/treatmentRoutes';

const add = () => openTreatment({});

function AddButton() {
	if (useHasLargeText()) return <IconButton icon="plus" label="Add a treatment" onPress={add} />;
	return (
		<Button variant="secondary" size="small" icon="plus" aria-label="Add a treatment" onPress={add}>
			Add
		</Button>
	);
}

const headerRight = () => <AddButton />;

const hasTimes = (treatment) => !isCoil(treatment) && treatment.schedules?.at(-1)?.times?.length > 0;

function Treatments({ treatments }) {
	const today = useToday();
	const cautions = useCautions(today);
	const { access } = useNotificationAccess();
	const [turn, ...earlierTurns] = turnsOfRegimens(treatments, today);
	const ongoing = treatments.filter((treatment) => isOngoing(treatment, today));
	const cardOf = (treatment) => <TreatmentCard key={treatment.id} treatment={treatment} today={today} />;
	return (
		<Screen className="gap-5 pt-1">
			<Cautions value={{ cautions }} />
			{ongoing.some(({ remind }) => remind) && <NoRemindersNotice isDose />}
			{turn && (
				<View className="gap-2">
					<Outcome turn={turn} treatments={treatments} today={today} />
					<DoseFacts range={turn.since} today={today} />
				</View>
			)}
			{ongoing.length > 0 && <Section title="What you take">{ongoing.map(cardOf)}</Section>}
			<Checks today={today} />
			{access === 'unavailable' && ongoing.some(hasTimes) && <CalendarDownload treatments={ongoing} />}
			<PagedSection title="Earlier changes">
				{earlierTurns.map((each) => (
					<Comparison key={each.date} turn={each} />
				))}
			</PagedSection>
			<PagedSection title="Stopped">
				{treatments.filter((each) => !ongoing.includes(each)).map(cardOf)}
			</PagedSection>
			<Text variant="caption">
				Each comparison sets up to six weeks before a change against the latest six weeks after it. Symptoms
				also change by themselves, so please talk to your doctor before you change a treatment.
			</Text>
		</Screen>
	);
}

export default function TreatmentsScreen() {
	const treatments = useTreatments();
	const hasWholeDiary = useHasWholeDiary();
	if (!hasWholeDiary || !treatments)
		return <Screen>{hasWholeDiary ? <Skeleton /> : <DiaryOnItsWay />}</Screen>;
	const hasAny = treatments.length > 0;
	return (
		<>
			<Stack.Screen options={{ headerRight: hasAny ? headerRight : undefined }} />
			{hasAny ? (
				<Treatments treatments={treatments} />
			) : (
				<Screen>
					<EmptyState
						icon="pill"
						title="Is it helping?"
						message="Add hormone therapy, a medicine, a supplement or any other change. Evenkeel shows what is due, reminds you, and compares the weeks before and since."
					>
						<Button icon="plus" onPress={add}>
							Add a treatment
						</Button>
					</EmptyState>
				</Screen>
			)}
		</>
	);
}
