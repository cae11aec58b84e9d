import { TREATMENT_KINDS } from '@evenkeel/core/diary/vocabulary';
import { turnsOf } from '@evenkeel/core/treatments/compare';
import { doseOn, isOngoing } from '@evenkeel/core/treatments/events';
import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import DiaryOnItsWay from '@/components/sync/DiaryOnItsWay';
import Comparison from '@/components/treatments/Comparison';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Field } from '@/components/ui/field';
import { IconButton } from '@/components/ui/icon-button';
import { List } from '@/components/ui/list';
import { Screen } from '@/components/ui/screen';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useHasWholeDiary } from '@/hooks/sync/useHasWholeDiary';
import { useTreatments } from '@/hooks/treatments/useTreatments';
import { useToday } from '@/hooks/useClock';
import { openTreatment } from '@/lib/treatmentRoutes';

// Each card loads its own weeks, so a long history shows a few at a time.
const PER_PAGE = 5;

function TreatmentCard({ treatment }) {
	const today = useToday();
	return (
		<List>
			<View className="flex-row items-center py-3 pl-4 pr-1">
				<View className="flex-1">
					<Text variant="title">{treatment.name}</Text>
					<Text variant="caption">
						{[TREATMENT_KINDS[treatment.kind], doseOn(treatment, today)].filter(Boolean).join(' · ')}
					</Text>
				</View>
				<IconButton
					icon="edit-2"
					size={20}
					label={`Edit ${treatment.name}`}
					onPress={() => openTreatment(treatment)}
				/>
			</View>
			{turnsOf(treatment, today).map((turn) => (
				<Comparison key={turn.date} turn={turn} />
			))}
		</List>
	);
}

function Group({ label, treatments }) {
	const [shownCount, setShownCount] = useState(PER_PAGE);
	if (treatments.length === 0) return null;
	return (
		<Field label={label}>
			{treatments.slice(0, shownCount).map((treatment) => (
				<TreatmentCard key={treatment.id} treatment={treatment} />
			))}
			{treatments.length > shownCount && (
				<Button variant="ghost" onPress={() => setShownCount(shownCount + PER_PAGE)}>
					Show more
				</Button>
			)}
		</Field>
	);
}

export default function TreatmentsScreen() {
	const today = useToday();
	const treatments = useTreatments();
	const hasWholeDiary = useHasWholeDiary();
	const addButton = (
		<Button icon="plus" onPress={() => router.navigate('/treatment')}>
			Add a treatment
		</Button>
	);

	if (!hasWholeDiary || !treatments) {
		return <Screen>{hasWholeDiary ? <Skeleton /> : <DiaryOnItsWay />}</Screen>;
	}
	if (treatments.length === 0) {
		return (
			<Screen>
				<EmptyState
					icon="clipboard"
					title="Is it helping?"
					message="Add hormone therapy, a medicine, a supplement or any other change. Evenkeel compares the weeks before and since."
				>
					{addButton}
				</EmptyState>
			</Screen>
		);
	}
	return (
		<Screen footer={addButton}>
			<Group label="Now" treatments={treatments.filter((treatment) => isOngoing(treatment, today))} />
			<Group label="Stopped" treatments={treatments.filter((treatment) => !isOngoing(treatment, today))} />
			<Text variant="caption">
				Each compares up to six weeks before with your latest six weeks on it. Symptoms also change by
				themselves, so please talk to your doctor before you change a treatment.
			</Text>
		</Screen>
	);
}
