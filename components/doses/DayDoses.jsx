import DoseList from '@/components/doses/DoseList';
import { Field } from '@/components/ui/field';
import { useDosesOn } from '@/hooks/doses/useDoses';

export default function DayDoses({ date, today }) {
	const day = useDosesOn(date);
	if (!day || date > today) return null;
	return (
		<Field label="Doses">
			<DoseList {...day} date={date} isFillingIn={date < today} />
		</Field>
	);
}
