import { checkUpOffer } from '@evenkeel/core/checkUps/checkUps';
import { useRecords } from '@/hooks/diary/useRecords';
import { useUser } from '@/hooks/diary/useUser';
import { useDismissal } from '@/hooks/useDismissal';

/** Today's offer of a check-up, until she takes it or puts it away. */
export function useCheckUpOffer(today) {
	const checkUps = useRecords('checkUps', { last: 1 });
	const treatments = useRecords('treatments');
	const user = useUser();
	const offer = checkUps && checkUpOffer({ checkUps, treatments, user, today });
	const { isShown, wasEverDismissed, dismiss } = useDismissal('checkUp', offer?.occasion);
	// A woman who has never done one, and has said no once, is not asked every month.
	const isUnwanted = offer?.reason === 'monthly' && wasEverDismissed && checkUps.length === 0;
	return offer && isShown && !isUnwanted && { ...offer, dismiss };
}
