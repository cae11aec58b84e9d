import { nextLesson } from '@evenkeel/core/course/outline';
import { useRecords } from '@/hooks/diary/useRecords';

/** How far she has come, or undefined while it loads. `next` is null once she has finished every lesson. */
export function useCourse() {
	const finished = useRecords('finishedLessons');
	if (!finished) return undefined;
	return {
		hasBegun: finished.length > 0,
		next: nextLesson(finished),
		isFinished: (lesson) => finished.some(({ id }) => id === lesson.id),
	};
}
