import { MOOD_TAGS, MOODS } from '@evenkeel/core/diary/vocabulary';
import { useWatch } from 'react-hook-form';
import ScaleTiles from '@/components/checkIn/ScaleTiles';
import { ChipToggles } from '@/components/ui/chip';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { optionsOf } from '@/lib/options';

const TAG_OPTIONS = optionsOf(MOOD_TAGS);

export default function MoodStep({ form }) {
	const moodTags = useWatch({ control: form.control, name: 'moodTags' });
	return (
		<>
			<Text variant="question">How has your mood been?</Text>
			<ScaleTiles form={form} name="mood" label="Mood" scale="mood" words={MOODS} />
			<Section title="Any of these too?">
				<ChipToggles
					label="Feelings"
					options={TAG_OPTIONS}
					values={moodTags}
					onChange={(tags) => form.setValue('moodTags', tags)}
				/>
			</Section>
		</>
	);
}
