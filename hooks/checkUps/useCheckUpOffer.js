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
	const { isShown, dismiss } = useDismissal('checkUp', offer?.occasion);
	return offer && isShown && { ...offer, dismiss };
}
