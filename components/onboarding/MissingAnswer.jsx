import { periodsAnswer } from '@evenkeel/core/bleeding/datedFacts';
import { useWatch } from 'react-hook-form';
import { Text } from '@/components/ui/text';

/** Says what Next is waiting for, because on a small screen the second question is out of sight. */
export default function MissingAnswer({ form }) {
	const [stage, hasPeriods] = useWatch({ control: form.control, name: ['stage', 'hasPeriods'] });
	if (stage === null) return <Text variant="error">Please choose where you are now.</Text>;
	return (
		periodsAnswer({ stage, hasPeriods }) === null && (
			<Text variant="error">One more, under the list: do you still have periods?</Text>
		)
	);
}
