import Curtain from '@/components/night/Curtain';
import LockScreen from '@/components/privacy/LockScreen';
import TopLayer from '@/components/privacy/TopLayer';
import { View } from '@/components/ui/elements';
import { useIsCurtained } from '@/hooks/night/useNightScreen';
import { AppLockContext, useAppLock } from '@/hooks/privacy/useAppLock';
import { useCookieRemoval } from '@/hooks/privacy/useCookieRemoval';

/** Its children stay mounted while locked, so that a half-finished check-in is still there afterwards. */
export default function AppLock({ children }) {
	const { lock, isLocked } = useAppLock();
	// On iOS the lock lies above the shell's own curtain.
	const isCurtained = useIsCurtained();
	useCookieRemoval();
	return (
		<AppLockContext value={lock}>
			<View
				collapsable={false}
				aria-hidden={isLocked}
				inert={isLocked}
				style={{ flex: 1, opacity: isLocked ? 0 : 1, pointerEvents: isLocked ? 'none' : undefined }}
			>
				{children}
			</View>
			{isLocked && (
				<TopLayer>
					<LockScreen onUnlock={lock.unlock} />
					{isCurtained && <Curtain />}
				</TopLayer>
			)}
		</AppLockContext>
	);
}
