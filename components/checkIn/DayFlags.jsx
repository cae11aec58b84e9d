import { flagChange, flagOn } from '@evenkeel/core/diary/flags';
import { FLAGS } from '@evenkeel/core/diary/vocabulary';
import { router } from 'expo-router';
import { useWatch } from 'react-hook-form';
import BleedingFields from '@/components/bleeding/BleedingFields';
import TrialQuestion from '@/components/trials/TrialQuestion';
import { Button } from '@/components/ui/button';
import { Chip, ChipRow } from '@/components/ui/chip';
import { Section } from '@/components/ui/section';
import { useBleedingWords } from '@/hooks/bleeding/useBleedingWords';

const FIELDS = [...Object.keys(FLAGS), 'triggers'];

export default function DayFlags({ form, date, saved, flags }) {
	const values = useWatch({ control: form.control, name: FIELDS });
	const answers = Object.fromEntries(FIELDS.map((field, index) => [field, values[index]]));
	const bleedingWords = useBleedingWords();
	const set = (fields) => Object.entries(fields).forEach(([field, value]) => form.setValue(field, value));

	function toggle(id) {
		// Taking back a tap on a day that never recorded it must not leave a "no" behind.
		const off = saved && flagOn(saved, id) === null ? null : false;
		set(flagChange(answers, id, flagOn(answers, id) ? off : true));
	}

	const edit = (
		<Button variant="ghost" size="small" className="-my-2 px-0" onPress={() => router.navigate('/triggers')}>
			Add a trigger
		</Button>
	);
	return (
		<>
			<TrialQuestion date={date} checkIn={answers} onChange={set} />
			<Section title="Also on this day" action={edit}>
				<ChipRow label="Also on this day">
					{flags
						.filter(({ isOffered }) => isOffered)
						.map(({ id, name }) => (
							<Chip
								key={id}
								label={id === 'period' ? bleedingWords.flag : name}
								selected={flagOn(answers, id) === true}
								onPress={() => toggle(id)}
							/>
						))}
				</ChipRow>
				{answers.period && <BleedingFields form={form} />}
			</Section>
		</>
	);
}
