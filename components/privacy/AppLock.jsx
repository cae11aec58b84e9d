import { View } from 'react-native';
import LockScreen from '@/components/privacy/LockScreen';
import { AppLockContext, useAppLock } from '@/hooks/privacy/useAppLock';
import { useCookieRemoval } from '@/hooks/privacy/useCookieRemoval';
import { showFailure } from '@/lib/toast';

/** Its children stay mounted while locked, so that a half-finished check-in is still there afterwards. */
export default function AppLock({ children }) {
	const { lock, isLocked } = useAppLock();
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
				<View className="absolute inset-0">
					<LockScreen onUnlock={() => lock.unlock().catch(showFailure)} />
				</View>
			)}
		</AppLockContext>
	);
}
