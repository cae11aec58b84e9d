import { MOODS, SLEEP_QUALITIES } from '@evenkeel/core/diary/vocabulary';
import { useWatch } from 'react-hook-form';
import { Notice } from '@/components/ui/notice';
import { NOT_RECORDED } from '@/constants/wording';

export default function RepeatNotice({ form }) {
	const [sleepQuality, mood] = useWatch({ control: form.control, name: ['sleepQuality', 'mood'] });
	const [sleepWord, moodWord] = [SLEEP_QUALITIES[sleepQuality], MOODS[mood]].map((word) =>
		(word ?? NOT_RECORDED).toLowerCase(),
	);
	return (
		<Notice
			icon="repeat"
			title="Same as yesterday"
			message={`Sleep ${sleepWord}, mood ${moodWord}, and the symptoms below.`}
		/>
	);
}
