import { rememberedPeriods } from '@evenkeel/core/bleeding/bleedingDays';
import { havePeriodsEnded } from '@evenkeel/core/bleeding/datedFacts';
import { IconButton } from '@/components/ui/icon-button';
import { ActionRow, List, Row } from '@/components/ui/list';
import { usePastPeriods } from '@/hooks/bleeding/usePastPeriods';
import { useUser } from '@/hooks/diary/useUser';
import { subjectOf } from '@/lib/subjects';

/** A period from memory, for a past day whose check-in does not say. It can be added at any date. */
export default function DayPastPeriod({ date, today, checkIn }) {
	const user = useUser();
	const { add, remove } = usePastPeriods();

	if (rememberedPeriods(user).includes(date)) {
		return (
			<List>
				<Row {...subjectOf('period')} title="A period began" detail="Added from memory">
					<IconButton
						icon="trash-2"
						size={20}
						color="muted-foreground"
						label="Remove this period"
						onPress={() => remove(date)}
					/>
				</Row>
			</List>
		);
	}
	const hadPeriods = !havePeriodsEnded(user) || date < (user.lastPeriodDate ?? user.hysterectomyDate);
	if (date >= today || typeof checkIn?.period === 'boolean' || !hadPeriods) return null;
	return (
		<List>
			<ActionRow
				{...subjectOf('period')}
				title="Add a past period"
				detail="If one began on this day"
				endIcon="plus"
				onPress={() => add(date)}
			/>
		</List>
	);
}
