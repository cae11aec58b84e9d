import DoseList from '@/components/doses/DoseList';
import { Section } from '@/components/ui/section';
import { useDosesOn } from '@/hooks/doses/useDoses';

export default function DayDoses({ date, today }) {
	const day = useDosesOn(date);
	if (!day || date > today) return null;
	return (
		<Section title="Doses">
			<DoseList {...day} date={date} isFillingIn={date < today} />
		</Section>
	);
}
