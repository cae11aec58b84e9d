import AppLock from '@/components/privacy/AppLock';
import RootStack from '@/components/shell/RootStack';
import { DialogHost } from '@/components/ui/dialog-host';
import { DrawnLater } from '@/components/ui/drawn-later';
import { usePutBack } from '@/hooks/account/usePutBack';
import { useReadyToSave } from '@/hooks/diary/useReadyToSave';
import { useUser } from '@/hooks/diary/useUser';
import { usePurchaseUpkeep } from '@/hooks/purchases/usePurchaseUpkeep';
import { useNotificationUpkeep } from '@/hooks/reminders/useNotificationUpkeep';
import { useAutoSync } from '@/hooks/sync/useAutoSync';
import { useWidgetUpkeep } from '@/hooks/widget/useWidget';

/** The work that goes on behind her screens. */
function Upkeep() {
	useAutoSync();
	usePutBack();
	useReadyToSave();
	useWidgetUpkeep();
	useNotificationUpkeep();
	usePurchaseUpkeep();
	return null;
}

export default function SignedInShell() {
	const { stage } = useUser();
	return (
		<AppLock>
			<DialogHost>
				<RootStack place={stage ? 'diary' : 'onboarding'} />
			</DialogHost>
			<DrawnLater>
				<Upkeep />
			</DrawnLater>
		</AppLock>
	);
}
