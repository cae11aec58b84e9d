import { useMutation } from '@tanstack/react-query';
import { useAccount } from '@/hooks/account/useAccount';
import { showFailure, showToast } from '@/lib/toast';
import { restoreNote } from '@/services/sync/restoreNote';

export function useNoteRestoring() {
	const { diary } = useAccount();
	return useMutation({
		mutationFn: (savedNote) => restoreNote(diary, savedNote),
		onSuccess: () => showToast('Note restored'),
		onError: showFailure,
	});
}
