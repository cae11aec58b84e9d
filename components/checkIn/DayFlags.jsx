import { FLAGS } from '@evenkeel/core/diary/vocabulary';
import { useWatch } from 'react-hook-form';
import { Chip, ChipRow } from '@/components/ui/chip';

const FLAG_NAMES = Object.keys(FLAGS);

export default function DayFlags({ form }) {
	const values = useWatch({ control: form.control, name: FLAG_NAMES });
	return (
		<ChipRow label="Also on this day">
			{FLAG_NAMES.map((flag, index) => (
				<Chip
					key={flag}
					label={FLAGS[flag]}
					selected={Boolean(values[index])}
					onPress={() => form.setValue(flag, !values[index])}
				/>
			))}
		</ChipRow>
	);
}
