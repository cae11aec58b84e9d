import { useWatch } from 'react-hook-form';
import AnotherEmail from '@/components/onboarding/AnotherEmail';
import StageFields from '@/components/profile/StageFields';

export default function StageStep({ form }) {
	const answers = useWatch({ control: form.control });
	const answer = (changes) => Object.entries(changes).forEach(([name, value]) => form.setValue(name, value));
	return (
		<>
			<StageFields {...answers} onChange={answer} />
			<AnotherEmail />
		</>
	);
}
