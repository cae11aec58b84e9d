import { FLAGS } from '@evenkeel/core/diary/vocabulary';
import { useWatch } from 'react-hook-form';
import BleedingFields from '@/components/bleeding/BleedingFields';
import { Chip, ChipRow } from '@/components/ui/chip';
import { useBleedingWords } from '@/hooks/bleeding/useBleedingWords';

const FLAG_NAMES = Object.keys(FLAGS);

export default function DayFlags({ form }) {
	const values = useWatch({ control: form.control, name: FLAG_NAMES });
	const labels = { ...FLAGS, period: useBleedingWords().flag };
	const isOn = (flag) => Boolean(values[FLAG_NAMES.indexOf(flag)]);

	function toggle(flag) {
		form.setValue(flag, !isOn(flag));
		if (flag === 'period' && isOn(flag)) {
			form.setValue('flow', null);
			form.setValue('bleedExpected', false);
		}
	}

	return (
		<>
			<ChipRow label="Also on this day">
				{FLAG_NAMES.map((flag) => (
					<Chip key={flag} label={labels[flag]} selected={isOn(flag)} onPress={() => toggle(flag)} />
				))}
			</ChipRow>
			{isOn('period') && <BleedingFields form={form} />}
		</>
	);
}
