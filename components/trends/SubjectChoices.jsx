import { Card } from '@/components/ui/card';
import { Chip, ChipRow } from '@/components/ui/chip';

export default function SubjectChoices({ label, subjects, chosen, onChoose }) {
	return (
		<Card className="p-3">
			<ChipRow role="radiogroup" label={label}>
				{subjects.map(({ id, name }) => (
					<Chip
						key={id}
						role="radio"
						label={name}
						selected={id === chosen?.id}
						onPress={() => onChoose(id)}
					/>
				))}
			</ChipRow>
		</Card>
	);
}
