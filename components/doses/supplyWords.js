import { unitOf } from '@evenkeel/core/treatments/doseWords';
import { monthAndDay } from '@/lib/format';

/** "3 patches left. You will need more on Feb 11." */
export function supplyInWords({ treatment, dosesLeft, runsOutOn, mayBeRefilled }, today) {
	if (mayBeRefilled) return 'Your count has run out. Have you had a refill?';
	const until = dosesLeft > 0 && runsOutOn > today ? `. You will need more on ${monthAndDay(runsOutOn)}` : '';
	return `${dosesLeft} ${unitOf(treatment, dosesLeft)} left${until}.`;
}
