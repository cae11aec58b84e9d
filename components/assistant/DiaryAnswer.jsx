import {
	answerFromDiary,
	partOfDiaryAskedAbout,
	rangeToAnswer,
	treatmentsAskedAbout,
} from '@evenkeel/core/assistant/diary/fromDiary';
import { answerFromCycles } from '@evenkeel/core/assistant/diary/fromCycles';
import { diaryQuestionsIn } from '@evenkeel/core/assistant/diary/questions';
import { CYCLE_PATTERN_DAYS } from '@evenkeel/core/cycles/findCyclePatterns';
import { VERDICTS } from '@evenkeel/core/treatments/compare';
import { turnsOf } from '@evenkeel/core/treatments/turns';
import { listed } from '@evenkeel/core/words';
import { router } from 'expo-router';
import { ToneLabel } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { View } from '@/components/ui/elements';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useRecords } from '@/hooks/diary/useRecords';
import { useHasPlus } from '@/hooks/diary/useUser';
import { useCycleLinks } from '@/hooks/patterns/useCycleLinks';
import { useDiaryRange } from '@/hooks/patterns/useDiaryRange';
import { useComparison } from '@/hooks/treatments/useComparison';
import { useToday } from '@/hooks/useClock';
import { dayWithYear } from '@/lib/format';

function Lines({ lines }) {
	if (!lines) return <Skeleton cards={1} />;
	return lines.map((line, position) => (
		<Text key={line} selectable variant={position === 0 ? 'lead' : 'body'}>
			{line}
		</Text>
	));
}

function Figures({ question }) {
	const hasPlus = useHasPlus();
	const diary = useDiaryRange(rangeToAnswer(question, useToday()));
	return <Lines lines={diary && answerFromDiary(question, diary, hasPlus)} />;
}

function Cycles({ question }) {
	const hasPlus = useHasPlus();
	const year = useCycleLinks();
	const diary = useDiaryRange(rangeToAnswer(question, useToday(), CYCLE_PATTERN_DAYS));
	const lines =
		year && diary && answerFromCycles(question, { ...year.diary, ...diary }, hasPlus ? year.links : null);
	return <Lines lines={lines} />;
}

function BeforeAndSince({ names, turn }) {
	const comparison = useComparison(turn);
	const { verdict, sentences, stillHard, caveats } = comparison ?? {};
	return (
		<View className="gap-1.5">
			<Text variant="label">
				{listed(names)}: {turn.type === 'start' ? 'started' : 'dose changed'} on {dayWithYear(turn.date)}
			</Text>
			<Lines
				lines={comparison && [`${VERDICTS[verdict]}.`, ...sentences, stillHard, ...caveats].filter(Boolean)}
			/>
		</View>
	);
}

function Treatments({ question, treatments }) {
	const today = useToday();
	const asked = treatmentsAskedAbout(question, treatments, today).map((treatment) => ({
		name: treatment.name,
		turn: turnsOf(treatment, today).at(/\bdose/i.test(question) ? -1 : 0),
	}));
	if (asked.length === 0)
		return (
			<Lines
				lines={[
					'Your diary has no such treatment.',
					'Add it with its start date, and I can compare the weeks before and since.',
				]}
			/>
		);
	// Treatments that began together share one comparison.
	return [...new Set(asked.map(({ turn }) => turn.date))].slice(0, 3).map((date) => {
		const together = asked.filter(({ turn }) => turn.date === date);
		const turn = { ...together[0].turn, treatmentIds: together.flatMap((each) => each.turn.treatmentIds) };
		return <BeforeAndSince key={date} names={together.map(({ name }) => name)} turn={turn} />;
	});
}

const PARTS = {
	figures: { Answer: Figures, page: '/patterns', opener: 'Open Patterns' },
	cycles: { Answer: Cycles, page: '/periods', opener: 'Open your periods' },
	treatments: { Answer: Treatments, page: '/more/treatments', opener: 'Open Treatments' },
};

/** The phone's own answer to a question about her diary, of which the server saw only a summary. */
export default function DiaryAnswer({ question }) {
	const treatments = useRecords('treatments');
	if (!treatments) return <Skeleton cards={1} />;
	const parts = diaryQuestionsIn(question).map((asked) => ({
		asked,
		...PARTS[partOfDiaryAskedAbout(asked, treatments)],
	}));
	const [{ page, opener }] = parts;
	return (
		<>
			<ToneLabel icon="book" tone="sleep">
				From your diary, as of today
			</ToneLabel>
			{parts.map(({ asked, Answer }) => (
				<Answer key={asked} question={asked} treatments={treatments} />
			))}
			<Button size="small" variant="secondary" className="self-start" onPress={() => router.navigate(page)}>
				{opener}
			</Button>
		</>
	);
}
