import { PLAN_PARTS } from '@evenkeel/core/course/planParts';
import WritingBox from '@/components/course/WritingBox';

export default function MyPlanFields() {
	return PLAN_PARTS.map((part) => <WritingBox key={part.id} question={part} />);
}
