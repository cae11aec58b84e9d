import { Button } from '@/components/ui/button';
import { useHasPlus } from '@/hooks/diary/useUser';
import { openLink } from '@/lib/openLink';
import { appStore } from '@/services/purchases/appStore';

const open = () =>
	openLink(appStore.subscriptionsUrl, `That did not open. Look under Subscriptions in ${appStore.name}.`);

export default function ManageSubscription() {
	const hasPlus = useHasPlus();
	if (!hasPlus || !appStore.subscriptionsUrl) return null;
	return (
		<Button variant="secondary" icon="external-link" onPress={open}>
			Manage subscription
		</Button>
	);
}
