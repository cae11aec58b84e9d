import { View } from 'react-native';
import LockScreen from '@/components/privacy/LockScreen';
import { AppLockContext, useAppLock } from '@/hooks/privacy/useAppLock';
import { useCookieRemoval } from '@/hooks/privacy/useCookieRemoval';
import TopLayer from '@/components/privacy/TopLayer';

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
				<TopLayer>
<LockScreen onUnlock={lock.unlock} />
</TopLayer>
			)}
		</AppLockContext>
	);
}
