import { MOOD_TAGS, MOODS } from '@evenkeel/core/diary/vocabulary';
import { useWatch } from 'react-hook-form';
import ScaleList from '@/components/checkIn/ScaleList';
import { ChipToggles } from '@/components/ui/chip';
import { Field } from '@/components/ui/field';
import { Text } from '@/components/ui/text';
import { optionsOf } from '@/lib/options';

const TAG_OPTIONS = optionsOf(MOOD_TAGS);

export default function MoodStep({ form }) {
	const moodTags = useWatch({ control: form.control, name: 'moodTags' });
	return (
		<>
			<Text variant="question">How has your mood been?</Text>
			<ScaleList form={form} name="mood" label="Mood" words={MOODS} />
			<Field label="Any of these too?">
				<ChipToggles
					label="Feelings"
					options={TAG_OPTIONS}
					values={moodTags}
					onChange={(tags) => form.setValue('moodTags', tags)}
				/>
			</Field>
		</>
	);
}
