import { BackHandler } from 'react-native';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { useLockedSignOut } from '@/hooks/privacy/useLockedSignOut';
import { useBackButton } from '@/hooks/useBackButton';

export default function LockScreen({ onUnlock }) {
	const signOut = useLockedSignOut();
	// Otherwise it would close the screens hidden behind the lock.
	useBackButton(BackHandler.exitApp);
	return (
		<Screen glow edges={['top', 'bottom']} className="max-w-[480px] justify-center">
			<EmptyState
				icon="lock"
				title="Evenkeel is locked"
				message="Unlock it with your face, fingerprint or passcode."
			>
				<Button onPress={onUnlock}>Unlock</Button>
				<Button variant="ghost" busy={signOut.isPending} onPress={() => signOut.mutate()}>
					Sign out and use an email code
				</Button>
			</EmptyState>
		</Screen>
	);
}
