import { counted } from '@evenkeel/core/words';
import { router } from 'expo-router';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { ActionRow, List, Row } from '@/components/ui/list';
import { Section } from '@/components/ui/section';
import { useSignOut } from '@/hooks/account/useSignOut';
import { useUser } from '@/hooks/diary/useUser';

export default function AccountSection() {
	const { email } = useUser();
	const signOut = useSignOut();
	return (
		<Section title="Account">
			<List>
				<Row icon="mail" title="Signed in as" detail={email} />
				<ActionRow
					icon="log-out"
					title={signOut.isBusy ? 'Syncing first…' : 'Sign out'}
					endIcon={null}
					disabled={signOut.isBusy}
					onPress={signOut.start}
				/>
				<ActionRow
					icon="trash-2"
					title="Delete account"
					isDanger
					onPress={() => router.navigate('/more/delete-account')}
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
		</Section>
	);
}
