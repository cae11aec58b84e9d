import { MOOD_TAGS, MOODS } from '@evenkeel/core/diary/vocabulary';
import { useWatch } from 'react-hook-form';
import { ChipToggles } from '@/components/ui/chip';
import { Field } from '@/components/ui/field';
import { RadioList } from '@/components/ui/list';
import { Text } from '@/components/ui/text';
import { optionsOf } from '@/lib/options';

const MOOD_OPTIONS = optionsOf(MOODS).reverse();
const TAG_OPTIONS = optionsOf(MOOD_TAGS);

export default function MoodStep({ form }) {
	const [mood, moodTags] = useWatch({ control: form.control, name: ['mood', 'moodTags'] });
	return (
		<>
			<Text variant="question">How has your mood been?</Text>
			<RadioList
				label="Mood"
				options={MOOD_OPTIONS}
				value={mood}
				onChange={(value) => form.setValue('mood', value)}
			/>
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
