import { useAccount } from '@/hooks/account/useAccount';
import { draftName } from '@/hooks/checkIn/useCheckInStart';
import { showFailure } from '@/lib/toast';

/** Forgets the unsaved changes to a date's check-in. */
export function useDraftRemoval(date) {
	const { diary } = useAccount();
	return () => diary.local.set(draftName(date), null).catch(showFailure);
}
