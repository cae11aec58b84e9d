import { useUser } from '@/hooks/diary/useUser';

// Today's cards read only her profile, so that a launch loads nothing of the course.
const GOALS_IT_SERVES = ['hotFlashes', 'sleep', 'mood'];

export const useIsOnCourse = () => useUser().courseOnToday === true;

export function useCourseOffer() {
	const { courseOnToday = null, goal } = useUser();
	return courseOnToday === null && GOALS_IT_SERVES.includes(goal);
}
