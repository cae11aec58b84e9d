import { periodsAnswer } from '@evenkeel/core/bleeding/datedFacts';
import { useWatch } from 'react-hook-form';
import LastPeriodField from '@/components/bleeding/LastPeriodField';
import AnotherEmail from '@/components/onboarding/AnotherEmail';
import StageFields from '@/components/profile/StageFields';

export default function StageStep({ form }) {
	const answers = useWatch({ control: form.control });
	const answer = (changes) => Object.entries(changes).forEach(([name, value]) => form.setValue(name, value));
	return (
		<>
			<StageFields {...answers} onChange={answer} />
			{periodsAnswer(answers) !== null && (
				<LastPeriodField
					value={answers.lastPeriodDate}
					onChange={(lastPeriodDate) => answer({ lastPeriodDate })}
				/>
			)}
			<AnotherEmail />
		</>
	);
}
