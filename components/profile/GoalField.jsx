import { havePeriodsEnded } from '@evenkeel/core/bleeding/datedFacts';
import { GOALS } from '@evenkeel/core/diary/vocabulary';
import { Field } from '@/components/ui/field';
import { RadioList } from '@/components/ui/list';
import { useProfileChange, useUser } from '@/hooks/diary/useUser';
import { optionsOf } from '@/lib/options';

const QUESTION = 'What would you most like help with?';

export default function GoalField() {
	const user = useUser();
	const changeProfile = useProfileChange();
	const suitsHer = ({ value }) => value !== 'periods' || value === user.goal || !havePeriodsEnded(user);
	return (
		<Field label={QUESTION} hint="Today and the library will show you where to start.">
			<RadioList
				label={QUESTION}
				options={optionsOf(GOALS).filter(suitsHer)}
				value={user.goal}
				onChange={(goal) => changeProfile({ goal: goal === user.goal ? null : goal })}
			/>
		</Field>
	);
}
