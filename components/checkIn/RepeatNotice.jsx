import { MOODS, SLEEP_QUALITIES } from '@evenkeel/core/diary/vocabulary';
import { isSameValue } from '@evenkeel/core/sync/answers';
import { counted } from '@evenkeel/core/words';
import { useWatch } from 'react-hook-form';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { NOT_RECORDED } from '@/constants/wording';

/** Shows the answers of the two steps that a repeat passes over. */
export default function RepeatNotice({ form, repeated, healthHours }) {
	const [sleepQuality, mood, symptoms, timesWoken] = useWatch({
		control: form.control,
		name: ['sleepQuality', 'mood', 'symptoms', 'timesWoken'],
	});
	const [sleepWord, moodWord] = [SLEEP_QUALITIES[sleepQuality], MOODS[mood]].map((word) =>
		(word ?? NOT_RECORDED).toLowerCase(),
	);
	return (
		<Notice
			icon="repeat"
			title={
				isSameValue({ sleepQuality, mood, symptoms }, repeated) ? 'Same as yesterday' : 'Based on yesterday'
			}
			message={`Sleep ${sleepWord}, mood ${moodWord}. Change anything that differs, then save.`}
		>
			{healthHours !== null && (
				<Text>{`${counted(healthHours, 'hour')} asleep, from your health data.`}</Text>
			)}
			{timesWoken > 0 && <Text>{`Woken ${counted(timesWoken, 'time')} last night.`}</Text>}
		</Notice>
	);
}
