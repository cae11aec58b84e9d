import DoseList from '@/components/doses/DoseList';
import { Section } from '@/components/ui/section';

export default function DueDoses({ value, today }) {
	return (
		<Section title={value.doses.length > 0 ? 'Due today' : 'If you need it'}>
			<DoseList {...value} date={today} />
		</Section>
	);
}
