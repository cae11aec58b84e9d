import { isLastNights } from '@evenkeel/core/treatments/dueToday';
import DoseList from '@/components/doses/DoseList';
import { Section } from '@/components/ui/section';
import { useDosesOn, useHour } from '@/hooks/doses/useDoses';

export default function DayDoses({ date, today }) {
	const day = useDosesOn(date);
	const time = useHour();
	if (!day || date > today) return null;
	const doses = day.doses.map((dose) => ({ ...dose, isLastNight: isLastNights(dose, { today, time }) }));
	return (
		<Section title="Doses">
			<DoseList {...day} doses={doses} date={date} isFillingIn={date < today} />
		</Section>
	);
}
