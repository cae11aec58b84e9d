import { addDays } from '@evenkeel/core/dates';
import { TREATMENT_KINDS } from '@evenkeel/core/diary/vocabulary';
import { dosesOf } from '@evenkeel/core/treatments/doses';
import { daysBehindDoses, lateDose } from '@evenkeel/core/treatments/dueToday';
import { doseChangesOf, doseOn, isOngoing } from '@evenkeel/core/treatments/events';
import { coilDates, isCoil } from '@evenkeel/core/treatments/hormones';
import { routineOn } from '@evenkeel/core/treatments/routine';
import { doseIcon } from '@/components/doses/doseIcon';
import { scheduleInWords } from '@/components/treatments/treatmentWords';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { View } from '@/components/ui/elements';
import { IconButton } from '@/components/ui/icon-button';
import { IconDisc } from '@/components/ui/icon-disc';
import { Text } from '@/components/ui/text';
import { useRecords } from '@/hooks/diary/useRecords';
import { dayWithYear } from '@/lib/format';
import { useHasLargeText } from '@/lib/theme';
import { openChange, openDoses, openSupply, openTreatment } from '@/lib/treatmentRoutes';

function linesOf(treatment, today) {
	const { startDate, stopDate } = treatment;
	if (!isOngoing(treatment, today)) return [`${dayWithYear(startDate)} to ${dayWithYear(stopDate)}`];
	if (isCoil(treatment)) return [`Fitted on ${dayWithYear(coilDates(treatment, today).fittedOn)}`];

	const planned = doseChangesOf(treatment).find(({ date, dose }) => date > today && dose);
	return [
		scheduleInWords(routineOn(treatment, today)) ?? (startDate <= today && `Since ${dayWithYear(startDate)}`),
		startDate > today && `Starts on ${dayWithYear(startDate)}`,
		planned && `${planned.dose} from ${dayWithYear(planned.date)}`,
		stopDate && `Until ${dayWithYear(stopDate)}`,
	].filter(Boolean);
}

/** For a rhythm that no weekday or date names, such as a ring's. */
function NextDue({ treatment, today }) {
	const records = useRecords('doses', daysBehindDoses(today, [treatment]));
	const { rhythm, length } = routineOn(treatment, today);
	if (!records || rhythm !== 'every' || isCoil(treatment) || treatment.startDate > today) return null;
	const late = lateDose(treatment, records, today);
	const next = dosesOf(treatment, records, { from: today, to: addDays(today, 2 * length) }).find(
		({ record }) => !record,
	);
	return (
		<>
			{late && <Text tone="treatment">The one for {dayWithYear(late.date)} is not recorded</Text>}
			{next && (
				<Text tone="treatment">
					Next due {next.date === today ? 'today' : `on ${dayWithYear(next.date)}`}
				</Text>
			)}
		</>
	);
}

function actionsFor(treatment, today) {
	const history = ['History', openDoses];
	if (!isOngoing(treatment, today)) return [history];
	if (isCoil(treatment)) return [['Change', openChange], history];
	const next = treatment.schedules?.length
		? ['Supply', openSupply]
		: ['Schedule', () => openChange(treatment, { type: 'schedule' })];
	return [['Change', openChange], next, history];
}

export default function TreatmentCard({ treatment, today }) {
	const hasLargeText = useHasLargeText();
	const { name, kind } = treatment;
	const dose = doseOn(treatment, today);
	const blankChange = !dose && doseChangesOf(treatment).findLast(({ date }) => date <= today);
	return (
		<Card>
			<View className="flex-row gap-3">
				{!hasLargeText && (
					<IconDisc
						name={doseIcon({ treatment })}
						tone={isOngoing(treatment, today) ? 'treatment' : 'other'}
					/>
				)}
				<View className="flex-1">
					<Text variant="title" aria-level={3}>
						{name}
					</Text>
					<Text variant="caption">{[TREATMENT_KINDS[kind], dose].filter(Boolean).join(' · ')}</Text>
				</View>
				<IconButton icon="edit-2" size={20} label={`Edit ${name}`} onPress={() => openTreatment(treatment)} />
			</View>
			<View>
				<Text>{linesOf(treatment, today).join('\n')}</Text>
				<NextDue treatment={treatment} today={today} />
			</View>
			{blankChange && (
				<Button variant="outline" size="small" icon="help-circle" onPress={() => openTreatment(treatment)}>
					What is the dose since {dayWithYear(blankChange.date)}?
				</Button>
			)}
			<View className="flex-row flex-wrap gap-2">
				{actionsFor(treatment, today).map(([label, open]) => (
					<Button
						key={label}
						variant="secondary"
						size="small"
						className="grow"
						aria-label={`${label}: ${name}`}
						onPress={() => open(treatment)}
					>
						{label}
					</Button>
				))}
			</View>
		</Card>
	);
}
