import { aboutEntity } from '@evenkeel/core/sync/entities';
import { nameOfChange } from '@evenkeel/core/sync/wording';
import { router } from 'expo-router';
import { useState } from 'react';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { View } from '@/components/ui/elements';
import { Text } from '@/components/ui/text';
import { useRefusedChanges } from '@/hooks/sync/useRefusedChanges';
import { dayWithYear } from '@/lib/format';

export default function RefusedChange({ change }) {
	const { retry, discard } = useRefusedChanges();
	const [isConfirming, setIsConfirming] = useState(false);
	const { date } = change.record;

	function confirmDiscard() {
		setIsConfirming(false);
		discard([change]);
	}

	return (
		<Card>
			<View>
				<Text variant="strong">{nameOfChange(change)}</Text>
				{date ? <Text variant="caption">{dayWithYear(date)}</Text> : null}
			</View>
			<Text>{change.unsynced.refusal}</Text>
			<View className="flex-row flex-wrap gap-2">
				<Button
					variant="secondary"
					className="grow"
					onPress={() => router.navigate(aboutEntity(change.entity).route(change.record))}
				>
					Open
				</Button>
				<Button variant="secondary" className="grow" onPress={() => retry([change])}>
					Try again
				</Button>
				<Button variant="danger" onPress={() => setIsConfirming(true)}>
					Discard
				</Button>
			</View>
			<ConfirmDialog
				open={isConfirming}
				title="Discard this change?"
				message="It will be removed from this phone. If your account has an earlier version, that comes back with the next sync."
				confirmLabel="Discard it"
				onConfirm={confirmDiscard}
				onCancel={() => setIsConfirming(false)}
			/>
		</Card>
	);
}
