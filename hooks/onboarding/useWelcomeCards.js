import { GOALS } from '@evenkeel/core/diary/vocabulary';
import { useAccount } from '@/hooks/account/useAccount';
import { useLocalValue } from '@/hooks/diary/useLocalValue';
import { useUser } from '@/hooks/diary/useUser';
import { useDismissal } from '@/hooks/useDismissal';
import { showFailure } from '@/lib/toast';

export const QUESTIONS_OFFER = 'offer:questions';

/** The offer of the optional questions, from the end of onboarding until she answers or dismisses it. */
export function useQuestionsOffer() {
	const { diary } = useAccount();
	const isOffered = useLocalValue(QUESTIONS_OFFER);
	return isOffered && { dismiss: () => diary.local.set(QUESTIONS_OFFER, null).catch(showFailure) };
}

/** Where to start with what she most wants help with. A new goal brings the card back. */
export function useGoalCard() {
	const { goal } = useUser();
	const { isShown, dismiss } = useDismissal('goal', goal);
	return Object.hasOwn(GOALS, goal) && isShown && { goal, dismiss };
}
