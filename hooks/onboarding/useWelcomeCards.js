import { daysBetween } from '@evenkeel/core/dates';
import { GOALS } from '@evenkeel/core/diary/vocabulary';
import { useEffect } from 'react';
import { useAccount } from '@/hooks/account/useAccount';
import { useLocalValue } from '@/hooks/diary/useLocalValue';
import { useUser } from '@/hooks/diary/useUser';
import { useToday } from '@/hooks/useClock';
import { useDismissal } from '@/hooks/useDismissal';
import { showFailure } from '@/lib/toast';

export const QUESTIONS_OFFER = 'offer:questions';

const DAYS_ON_TODAY = 7;

/** Whether a card is in its first week for an `occasion`. One that she ignores then leaves by itself. */
function useIsFresh(card, occasion) {
	const { diary } = useAccount();
	const today = useToday();
	const name = `firstShown:${card}`;
	const first = useLocalValue(name);
	const isNew = Boolean(occasion) && first !== undefined && first?.occasion !== occasion;

	useEffect(() => {
		// If this cannot be kept, the card only stays longer.
		if (isNew) diary.local.set(name, { occasion, date: today }).catch(() => {});
	}, [diary, isNew, name, occasion, today]);

	return isNew || Boolean(occasion && first && daysBetween(first.date, today) < DAYS_ON_TODAY);
}

/** The offer of the optional questions, for a week after onboarding, unless she answers or dismisses it. */
export function useQuestionsOffer() {
	const { diary } = useAccount();
	const isOffered = useIsFresh('questions', useLocalValue(QUESTIONS_OFFER));
	return isOffered && { dismiss: () => diary.local.set(QUESTIONS_OFFER, null).catch(showFailure) };
}

/** Where to start with what she most wants help with, for a week. A new goal brings the card back. */
export function useGoalCard() {
	const { goal } = useUser();
	const { isShown, dismiss } = useDismissal('goal', goal);
	const isFresh = useIsFresh('goal', goal);
	return Object.hasOwn(GOALS, goal) && isFresh && isShown && { goal, dismiss };
}
