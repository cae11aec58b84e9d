import { useEffect } from 'react';
import { Button } from '@/components/ui/button';
import { View } from '@/components/ui/elements';
import { Text } from '@/components/ui/text';
import { useSignOut } from '@/hooks/account/useSignOut';
import { useUser } from '@/hooks/diary/useUser';

/** The way back for someone whose diary is under another address. */
export default function AnotherEmail() {
	const { email } = useUser();
	const { start, isBusy, unsyncedCount, leaveAnyway } = useSignOut();

	// She has logged nothing yet, so there is nothing to warn her about.
	useEffect(() => {
		if (unsyncedCount > 0) leaveAnyway();
	}, [unsyncedCount, leaveAnyway]);

	return (
		<View className="mt-auto">
			<Text variant="caption" className="text-center">
				This starts a new diary for {email}.
			</Text>
			<Button variant="ghost" className="-mb-3" busy={isBusy} onPress={start}>
				Use another email
			</Button>
		</View>
	);
}
