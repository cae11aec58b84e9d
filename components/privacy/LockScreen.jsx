import { useState } from 'react';
import { BackHandler } from 'react-native';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Failure } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { useLockedSignOut } from '@/hooks/privacy/useLockedSignOut';
import { useBackButton } from '@/hooks/useBackButton';

/** It shows failures itself, because on iOS it covers the toasts too. */
export default function LockScreen({ onUnlock }) {
	const signOut = useLockedSignOut();
	const [error, setError] = useState(null);
	const unlock = () => onUnlock().then(() => setError(null), setError);
	// Otherwise it would close the screens hidden behind the lock.
	useBackButton(BackHandler.exitApp);
	return (
		<Screen glow edges={['top', 'bottom']} className="max-w-[480px] justify-center">
			<EmptyState
				icon="lock"
				title="Evenkeel is locked"
				message="Unlock it with your face, fingerprint or passcode."
			>
				<Failure error={signOut.error ?? error} />
				<Button onPress={unlock}>Unlock</Button>
				<Button variant="ghost" busy={signOut.isPending} onPress={() => signOut.mutate()}>
					Sign out and use an email code
				</Button>
			</EmptyState>
		</Screen>
	);
}
