import { capitalised } from '@evenkeel/core/words';
import { addDays } from '@evenkeel/core/dates';
import { EVENING } from '@evenkeel/core/treatments/dueToday';
import { isTaken } from '@evenkeel/core/treatments/doses';
import { doseTitle, placeInCourse } from '@evenkeel/core/treatments/doseWords';
import { doseOn } from '@evenkeel/core/treatments/events';
import { DOSE_STATUSES, PATCH_SITES } from '@evenkeel/core/treatments/vocabulary';
import { useState } from 'react';
import DoseDetails from '@/components/doses/DoseDetails';
import { doseIcon } from '@/components/doses/doseIcon';
import { Button } from '@/components/ui/button';
import { View } from '@/components/ui/elements';
import { Icon } from '@/components/ui/icon';
import { IconDisc } from '@/components/ui/icon-disc';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useDoseActions } from '@/hooks/doses/useDoseActions';
import { useToday } from '@/hooks/useClock';
import { cn } from '@/lib/cn';
import { clockTime, shortDay } from '@/lib/format';
import { useHasLargeText, useIsNarrow } from '@/lib/theme';

const dotted = (parts) => parts.filter(Boolean).join(' · ');

function answerOf({ record, date }, impliedDay) {
	const { status, takenOn = date, takenTime, site } = record;
	const when = [
		![date, impliedDay].includes(takenOn) && shortDay(takenOn),
		takenTime && `at ${clockTime(takenTime)}`,
	];
	return dotted([[DOSE_STATUSES[status], ...when].filter(Boolean).join(' '), PATCH_SITES[site]]);
}

function whenDue({ date, time }, today) {
	if (date > today) return `Due tonight at ${clockTime(time)}`;
	return date === addDays(today, -1) && time >= EVENING ? 'Due last night' : `Due ${shortDay(date)}`;
}

/** A line for where the dose stands, and one for whatever its title leaves out. */
function detailOf(dose, { title, today, isFillingIn, isByDate }) {
	const { treatment, date, time, record, site, isLastNight } = dose;
	const which = isByDate
		? capitalised(placeInCourse(dose) ?? '')
		: !title.startsWith(treatment.name) && treatment.name;
	const due = date !== today && !isFillingIn && whenDue(dose, today);
	const amount = doseOn(treatment, date);

	let lines = [dotted([due || clockTime(time), amount]), which];
	if (record) lines = [answerOf(dose, due && today), dotted([which, isLastNight ? 'Due last night' : due])];
	else if (isLastNight) lines = ['Due last night', dotted([clockTime(time), which])];
	else if (isFillingIn) lines = ['Not recorded', dotted([clockTime(time), which])];
	else if (site) lines = [`${PATCH_SITES[site]} this time`, dotted([which, due || amount])];
	return lines.filter(Boolean).join('\n');
}

/** One dose, with one tap to take it. In a treatment's own list it `isByDate`. Tapping its words unfolds the rest. */
export default function DoseRow({ dose, isEarlierDay, isByDate }) {
	const isFillingIn = isEarlierDay || dose.isLastNight;
	const today = useToday();
	const hasLargeText = useHasLargeText();
	const hasIcon = !useIsNarrow() && !hasLargeText;
	const actions = useDoseActions({ isFillingIn });
	const [isOpen, setIsOpen] = useState(false);
	const { date, time, record } = dose;
	const title = isByDate ? shortDay(date) : doseTitle(dose);
	const action = record ? 'Undo' : 'Taken';
	const day = date === today || isByDate ? '' : `${shortDay(date)}, `;

	return (
		<View className="gap-2 px-4 py-2.5">
			<View className={cn('gap-2', !hasLargeText && 'flex-row items-center')}>
				<Pressable
					role="button"
					aria-expanded={isOpen}
					onPress={() => setIsOpen(!isOpen)}
					className={cn('min-h-11 flex-row items-center active:opacity-60', !hasLargeText && 'flex-1')}
				>
					{hasIcon && (
						<IconDisc
							name={isTaken(dose) ? 'check' : doseIcon(dose)}
							tone={record && !isTaken(dose) ? 'other' : 'treatment'}
							size={40}
						/>
					)}
					<View className={cn('flex-1', hasIcon && 'pl-3')}>
						<Text variant="strong">{title}</Text>
						<Text variant="caption" tone={isTaken(dose) ? 'treatment' : undefined} aria-live="polite">
							{detailOf(dose, { title, today, isFillingIn, isByDate })}
						</Text>
					</View>
					<Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={16} color="muted-foreground" />
				</Pressable>
				<Button
					size="small"
					variant={record ? 'ghost' : 'secondary'}
					icon={record ? undefined : 'circle'}
					aria-label={`${action}: ${title}, ${day}${clockTime(time)}`}
					onPress={() => (record ? actions.undo(record) : actions.take(dose))}
				>
					{action}
				</Button>
			</View>
			{isOpen && <DoseDetails dose={dose} actions={actions} />}
		</View>
	);
}
