import { counted } from '@evenkeel/core/words';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { ActionRow } from '@/components/ui/list';
import { useSignOut } from '@/hooks/account/useSignOut';

export default function SignOutRow({ title = 'Sign out' }) {
	const signOut = useSignOut();
	return (
		<>
			<ActionRow
				icon="log-out"
				title={signOut.isBusy ? 'Syncing first…' : title}
				endIcon={null}
				disabled={signOut.isBusy}
				onPress={signOut.start}
			/>
			<ConfirmDialog
				open={signOut.unsyncedCount > 0}
				title={`${counted(signOut.unsyncedCount, 'change has', 'changes have')} not synced`}
				message="If you sign out now, your diary stays on this phone until you next sign in here with the same email."
				confirmLabel="Sign out anyway"
				onConfirm={signOut.leaveAnyway}
				onCancel={signOut.stay}
			/>
		</>
	);
}
