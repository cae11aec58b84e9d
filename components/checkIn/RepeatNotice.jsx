import { MOODS, SLEEP_QUALITIES } from '@evenkeel/core/diary/vocabulary';
import { counted } from '@evenkeel/core/words';
import { useWatch } from 'react-hook-form';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { NOT_RECORDED } from '@/constants/wording';

export default function RepeatNotice({ form, healthHours }) {
	const [sleepQuality, mood] = useWatch({ control: form.control, name: ['sleepQuality', 'mood'] });
	const [sleepWord, moodWord] = [SLEEP_QUALITIES[sleepQuality], MOODS[mood]].map((word) =>
		(word ?? NOT_RECORDED).toLowerCase(),
	);
	return (
		<Notice
			icon="repeat"
			title="Same as yesterday"
			message={`Sleep ${sleepWord}, mood ${moodWord}. Change anything that differs, then save.`}
		>
			{healthHours !== null && (
				<Text>{`${counted(healthHours, 'hour')} asleep, from your health data.`}</Text>
			)}
		</Notice>
	);
}
