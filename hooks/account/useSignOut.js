import { useMutation } from '@tanstack/react-query';
import { useAccount } from '@/hooks/account/useAccount';
import { showFailure } from '@/lib/toast';
import { signOut } from '@/services/account/endSession';
import { collectWidgetTaps } from '@/services/widget/collectWidgetTaps';

/** Signs out once everything has synced. Otherwise `unsyncedCount` says what would be left waiting. */
export function useSignOut() {
	const { diary, sync } = useAccount();
	const attempt = useMutation({
		async mutationFn() {
			await collectWidgetTaps(diary);
			await sync.now().catch(() => {});
			const { length } = await diary.outbox.list();
			if (length === 0) await signOut({ erase: true });
			return length;
		},
		onError: showFailure,
	});

	return {
		start: () => attempt.mutate(),
		isBusy: attempt.isPending,
		unsyncedCount: attempt.data ?? 0,
		stay: attempt.reset,
		leaveAnyway: () => signOut({ erase: false }).catch(showFailure),
	};
}
