import { lessonWithId } from '@evenkeel/core/course/outline';
import { Redirect, useLocalSearchParams } from 'expo-router';
import LessonEnd from '@/components/course/LessonEnd';
import LessonPage from '@/components/course/LessonPage';
import NotDownloaded from '@/components/guides/NotDownloaded';
import { Sheet } from '@/components/ui/sheet';
import { Skeleton } from '@/components/ui/skeleton';
import { StepButtons } from '@/components/ui/step-buttons';
import { StepProgress } from '@/components/ui/step-progress';
import { Text } from '@/components/ui/text';
import { lessonPlaceName } from '@/constants/drafts';
import { useLesson } from '@/hooks/course/useLesson';
import { useLocalValue } from '@/hooks/diary/useLocalValue';
import { useContent } from '@/hooks/useContent';
import { goBack } from '@/lib/goBack';

const frameOf = ({ title, week, minutes }) => ({
	title,
	subtitle: `Week ${week.number}, about ${minutes} minutes`,
	onClose: () => goBack('/more/course'),
});

function Pages({ lesson, words, place }) {
	const count = words.pages.length + 1;
	const { page, turnTo, scrollProps, finish, isFinishing } = useLesson(
		lesson.id,
		Math.min(place ?? 0, count - 1),
	);
	const current = words.pages[page];
	const footer = (
		<StepButtons
			step={page}
			count={count}
			onStep={turnTo}
			finishLabel="Finish"
			onFinish={finish}
			busy={isFinishing}
		/>
	);
	return (
		<Sheet {...frameOf(lesson)} footer={footer} scrollProps={{ ...scrollProps, tabIndex: 0 }}>
			<StepProgress step={page} count={count} />
			<Text variant="question" aria-live="polite">
				{current?.title ?? 'To take with you'}
			</Text>
			{current ? (
				<LessonPage key={page} page={current} tone={lesson.week.tone} />
			) : (
				<LessonEnd words={words} tone={lesson.week.tone} />
			)}
		</Sheet>
	);
}

export default function LessonSheet() {
	const { id } = useLocalSearchParams();
	const lesson = lessonWithId(id);
	const content = useContent('lessons');
	const place = useLocalValue(lessonPlaceName(id));
	if (!lesson) return <Redirect href="/more/course" />;
	if (content.data && place !== undefined)
		return <Pages key={id} lesson={lesson} words={content.data[id]} place={place} />;
	return (
		<Sheet {...frameOf(lesson)}>{content.isError ? <NotDownloaded content={content} /> : <Skeleton />}</Sheet>
	);
}
