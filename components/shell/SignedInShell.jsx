import { PortalHost } from '@rn-primitives/portal';
import AppLock from '@/components/privacy/AppLock';
import RootStack from '@/components/shell/RootStack';
import { useAutoSync } from '@/hooks/account/useAutoSync';
import { useUser } from '@/hooks/diary/useUser';
import { useMomentUpkeep } from '@/hooks/moment/useMomentUpkeep';
import { usePurchaseUpkeep } from '@/hooks/plan/usePurchaseUpkeep';

export default function SignedInShell() {
	const { stage } = useUser();
	useAutoSync();
	useMomentUpkeep();
	usePurchaseUpkeep();
	return (
		<AppLock>
			<RootStack place={stage ? 'diary' : 'onboarding'} />
			<PortalHost />
		</AppLock>
	);
}
