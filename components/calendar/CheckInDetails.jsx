import { readDays, symptomsOn } from '@evenkeel/core/diary/days';
import { flagOn } from '@evenkeel/core/diary/flags';
import { FLOWS, MOOD_TAGS, MOODS, SEVERITIES, SLEEP_QUALITIES } from '@evenkeel/core/diary/vocabulary';
import { asTyped } from '@evenkeel/core/english';
import { capitalised, counted } from '@evenkeel/core/words';
import { Badge, ToneLabel } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { View } from '@/components/ui/elements';
import { List, Row } from '@/components/ui/list';
import { Text } from '@/components/ui/text';
import { FactTile, TileRow } from '@/components/ui/tile';
import { NOT_RECORDED } from '@/constants/wording';
import { useBleedingWords } from '@/hooks/bleeding/useBleedingWords';
import { useEpisodesOn } from '@/hooks/diary/useDay';
import { useFlags } from '@/hooks/diary/useFlags';
import { useSymptomDefs } from '@/hooks/diary/useSymptomDefs';
import { subjectOf } from '@/lib/subjects';

const phraseOf = (parts) => capitalised(parts.filter(Boolean).join(', ').toLowerCase());

function Rating({ subject, title, word, details }) {
	const detail = phraseOf(details);
	return (
		<FactTile {...subjectOf(subject)} title={title}>
			{word && <Text variant="headline">{word}</Text>}
			{detail || !word ? <Text variant="muted">{detail || NOT_RECORDED}</Text> : null}
		</FactTile>
	);
}

function sleepDetails({ sleepHours, sleepSource, timesWoken }) {
	const source = sleepSource === 'health' ? ' from your health data' : '';
	return [
		sleepHours !== null && counted(sleepHours, 'hour') + source,
		timesWoken === 0 && 'slept through',
		timesWoken > 0 && `woken ${counted(timesWoken, 'time')}`,
	];
}

export default function CheckInDetails({ checkIn }) {
	const { date, sleepQuality, mood, moodTags, tracked, note } = checkIn;
	const symptomDefs = useSymptomDefs();
	const episodes = useEpisodesOn(date);
	const bleedingWords = useBleedingWords();
	const flags = useFlags().filter(({ id }) => id !== 'period' && flagOn(checkIn, id));
	const [day] = readDays({ checkIns: [checkIn], episodes, symptomDefs }, { from: date, to: date });
	const felt = symptomsOn(day, symptomDefs);

	return (
		<>
			<TileRow>
				<Rating
					subject="sleep"
					title="Sleep"
					word={SLEEP_QUALITIES[sleepQuality]}
					details={sleepDetails(checkIn)}
				/>
				<Rating
					subject="mood"
					title="Mood"
					word={MOODS[mood]}
					details={moodTags.map((tag) => MOOD_TAGS[tag])}
				/>
			</TileRow>
			<List>
				{felt.length === 0 && <Row title="Symptoms" value={tracked?.length === 0 ? NOT_RECORDED : 'None'} />}
				{felt.map(({ id, name, severity, isRated, count }) => (
					<Row
						key={id}
						{...subjectOf(id)}
						title={name}
						detail={!isRated && `From the ${count} that you logged`}
						value={SEVERITIES[severity]}
					/>
				))}
				{checkIn.period && (
					<Row
						{...subjectOf('period')}
						title={bleedingWords.flag}
						value={phraseOf([FLOWS[checkIn.flow] ?? 'Yes', checkIn.bleedExpected && 'expected'])}
					/>
				)}
				{flags.length > 0 && (
					<View className="flex-row flex-wrap gap-2 px-4 py-3">
						{flags.map(({ id, name, isCustom }) => (
							<Badge key={id} {...subjectOf(isCustom ? 'trigger' : id)}>
								{name}
							</Badge>
						))}
					</View>
				)}
			</List>
			{note ? (
				<Card className="gap-1">
					<ToneLabel icon="edit-3" tone="other">
						Note
					</ToneLabel>
					<Text selectable>{asTyped(note)}</Text>
				</Card>
			) : null}
		</>
	);
}
