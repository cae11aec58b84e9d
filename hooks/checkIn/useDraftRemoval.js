import { checkInDraftName } from '@/constants/drafts';
import { useAccount } from '@/hooks/account/useAccount';
import { showFailure } from '@/lib/toast';

/** Forgets the unsaved changes to a date's check-in. */
export function useDraftRemoval(date) {
	const { diary } = useAccount();
	return () => diary.local.set(checkInDraftName(date), null).catch(showFailure);
}
