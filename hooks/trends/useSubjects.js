import { rangeEnding } from '@evenkeel/core/dates';
import { GOAL_STARTS } from '@evenkeel/core/diary/goals';
import { USUAL_DAYS, usualFirst } from '@evenkeel/core/diary/symptoms';
import { FIXED_SUBJECTS, symptomSubject } from '@evenkeel/core/trends/subjects';
import { useRecords } from '@/hooks/diary/useRecords';
import { useSymptomDefs } from '@/hooks/diary/useSymptomDefs';
import { useUser } from '@/hooks/diary/useUser';
import { useToday } from '@/hooks/useClock';

/** All the `subjects` that she can follow, her usual symptoms first. The `leading` one is her goal's, if it has one. */
export function useSubjects() {
	const { goal } = useUser();
	const recent = useRecords('checkIns', rangeEnding(useToday(), USUAL_DAYS));
	const subjects = [...usualFirst(useSymptomDefs(), recent ?? []).map(symptomSubject), ...FIXED_SUBJECTS];
	return { subjects, leading: subjects.find(({ id }) => id === GOAL_STARTS[goal]?.subject) ?? subjects[0] };
}
