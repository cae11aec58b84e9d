import { useAccount } from '@/hooks/account/useAccount';
import { showFailure, showToast } from '@/lib/toast';
import { dropDraft, keepDraft } from '@/services/checkIn/drafts';

/** Forgets the unsaved changes to a date's check-in. `onChange` hears of the draft going, and of its return. */
export function useDraftRemoval(date, onChange) {
	const { diary } = useAccount();

	async function putBack(draft) {
		await keepDraft(diary, date, draft);
		onChange?.(draft);
	}

	async function removeWithUndo() {
		const draft = await dropDraft(diary, date);
		onChange?.(null);
		showToast('Unsaved answers cleared', { label: 'Undo', onPress: () => putBack(draft).catch(showFailure) });
	}

	return {
		remove: () => dropDraft(diary, date).catch(showFailure),
		removeWithUndo: () => removeWithUndo().catch(showFailure),
	};
}
