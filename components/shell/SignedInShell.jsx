import AppLock from '@/components/privacy/AppLock';
import RootStack from '@/components/shell/RootStack';
import { DialogHost } from '@/components/ui/dialog-host';
import { usePutBack } from '@/hooks/account/usePutBack';
import { useUser } from '@/hooks/diary/useUser';
import { usePurchaseUpkeep } from '@/hooks/purchases/usePurchaseUpkeep';
import { useNotificationUpkeep } from '@/hooks/reminders/useNotificationUpkeep';
import { useAutoSync } from '@/hooks/sync/useAutoSync';
import { useWidgetUpkeep } from '@/hooks/widget/useWidget';

export default function SignedInShell() {
	const { stage } = useUser();
	useAutoSync();
	usePutBack();
	useWidgetUpkeep();
	useNotificationUpkeep();
	usePurchaseUpkeep();
	return (
		<AppLock>
			<DialogHost>
				<RootStack place={stage ? 'diary' : 'onboarding'} />
			</DialogHost>
		</AppLock>
	);
}
