import { router } from 'expo-router';
import { useState } from 'react';
import DeleteAccountDialog from '@/components/privacy/DeleteAccountDialog';
import Facts from '@/components/privacy/Facts';
import ManageSubscription from '@/components/purchases/ManageSubscription';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { DELETION_FACTS } from '@/constants/privacy';

export default function DeleteAccountScreen() {
	const [isConfirming, setIsConfirming] = useState(false);
	return (
		<Screen>
			<Facts title="Before you go" facts={DELETION_FACTS} />
			<ManageSubscription />
			<Button variant="secondary" icon="share" onPress={() => router.navigate('/more/export')}>
				Export a copy first
			</Button>
			<Button variant="destructive" icon="trash-2" onPress={() => setIsConfirming(true)}>
				Delete my account
			</Button>
			{isConfirming && <DeleteAccountDialog onCancel={() => setIsConfirming(false)} />}
		</Screen>
	);
}
