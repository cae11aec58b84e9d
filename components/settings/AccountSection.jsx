import { counted } from '@evenkeel/core/words';
import SyncRow from '@/components/sync/SyncRow';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { Field } from '@/components/ui/field';
import { ActionRow, List, Row } from '@/components/ui/list';
import { useSignOut } from '@/hooks/account/useSignOut';
import { useUser } from '@/hooks/diary/useUser';

export default function AccountSection() {
	const { email } = useUser();
	const signOut = useSignOut();
	return (
		<Field label="Account">
			<List>
				<Row icon="mail" title="Email" value={email} />
				<SyncRow />
				<ActionRow
					icon="log-out"
					title={signOut.isBusy ? 'Syncing first…' : 'Sign out'}
					endIcon={null}
					disabled={signOut.isBusy}
					onPress={signOut.start}
				/>
			</List>
			<ConfirmDialog
				open={signOut.unsyncedCount > 0}
				title={`${counted(signOut.unsyncedCount, 'change has', 'changes have')} not synced`}
				message="If you sign out now, your diary stays on this phone until you next sign in here with the same email."
				confirmLabel="Sign out anyway"
				onConfirm={signOut.leaveAnyway}
				onCancel={signOut.stay}
			/>
		</Field>
	);
}
