import { useMutation } from '@tanstack/react-query';
import { useAccount } from '@/hooks/account/useAccount';
import { useProgress } from '@/hooks/transfer/useProgress';
import { showToast } from '@/lib/toast';
import { undoImport } from '@/services/transfer/undoImport';

export function useUndoImport(onUndone) {
	const { diary, sync } = useAccount();
	const { percent, restart, between } = useProgress();
	const undoing = useMutation({
		onMutate: restart,
		async mutationFn(record) {
			// An import from another phone may still be arriving. Offline, what is here can be undone.
			await sync.now().catch(() => {});
			await undoImport(diary, record, between(0, 100));
		},
		onSuccess() {
			showToast('Import undone');
			onUndone();
		},
	});
	return { undo: undoing.mutate, isBusy: undoing.isPending, error: undoing.error, percent };
}
