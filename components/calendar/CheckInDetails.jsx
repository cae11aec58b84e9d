import { asTyped } from '@evenkeel/core/english';
import { FLAGS, FLOWS, MOOD_TAGS, MOODS, SEVERITIES, SLEEP_QUALITIES } from '@evenkeel/core/diary/vocabulary';
import { capitalised, counted } from '@evenkeel/core/words';
import { View } from 'react-native';
import { List, Row } from '@/components/ui/list';
import { Text } from '@/components/ui/text';
import { NOT_RECORDED } from '@/constants/wording';
import { useBleedingWords } from '@/hooks/bleeding/useBleedingWords';
import { useSymptomDefs } from '@/hooks/diary/useSymptomDefs';

const phraseOf = (parts) => capitalised(parts.filter(Boolean).join(', ').toLowerCase()) || NOT_RECORDED;

export default function CheckInDetails({ checkIn }) {
	const { sleepQuality, sleepHours, sleepSource, mood, moodTags, symptoms, tracked, note } = checkIn;
	const names = new Map(useSymptomDefs().map(({ id, name }) => [id, name]));
	const bleedingWords = useBleedingWords();
	const flags = Object.keys(FLAGS).filter((flag) => flag !== 'period' && checkIn[flag]);

	return (
		<List>
			<Row
				title="Sleep"
				detail={sleepSource === 'health' ? 'Hours from your health data' : undefined}
				value={phraseOf([SLEEP_QUALITIES[sleepQuality], sleepHours !== null && counted(sleepHours, 'hour')])}
			/>
			<Row
				title="Mood"
				value={phraseOf([...new Set([MOODS[mood], ...moodTags.map((tag) => MOOD_TAGS[tag])])])}
			/>
			{symptoms.length === 0 && (
				<Row title="Symptoms" value={tracked?.length === 0 ? NOT_RECORDED : 'None'} />
			)}
			{symptoms.map(({ symptomId, severity }) => (
				<Row
					key={symptomId}
					title={names.get(symptomId) ?? 'A removed symptom'}
					value={SEVERITIES[severity]}
				/>
			))}
			{checkIn.period && (
				<Row
					title={bleedingWords.flag}
					value={phraseOf([FLOWS[checkIn.flow] ?? 'Yes', checkIn.bleedExpected && 'expected'])}
				/>
			)}
			{flags.length > 0 && <Row title="Also" value={phraseOf(flags.map((flag) => FLAGS[flag]))} />}
			{note ? (
				<View className="gap-1 px-4 py-3">
					<Text variant="caption">Note</Text>
					<Text selectable>{asTyped(note)}</Text>
				</View>
			) : null}
		</List>
	);
}
