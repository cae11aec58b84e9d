import { unitOf } from '@evenkeel/core/treatments/doseWords';
import { monthAndDay } from '@/lib/format';

/** "3 patches left. You will need more on Feb 11." */
export function supplyInWords({ treatment, dosesLeft, notRecorded, runsOutOn, mayBeRefilled }, today) {
	if (mayBeRefilled) return 'Your count has run out. Have you had a refill?';
	const fewest = Math.max(dosesLeft - notRecorded, 0);
	const isSure = fewest === dosesLeft;
	const doubt = isSure ? '' : `, or ${fewest} if you took what is not recorded`;
	const until =
		fewest > 0 && runsOutOn > today
			? `. You ${isSure ? 'will' : 'may'} need more on ${monthAndDay(runsOutOn)}`
			: '';
	return `${dosesLeft} ${unitOf(treatment, dosesLeft)} left${doubt}${until}.`;
}
