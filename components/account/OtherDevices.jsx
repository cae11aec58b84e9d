import { daysBetween, localDate } from '@evenkeel/core/dates';
import { timeAgo } from '@evenkeel/core/words';
import { useState } from 'react';
import { iconOfDevice, nameOfDevice } from '@/components/account/deviceLabels';
import { Button } from '@/components/ui/button';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { ActionRow, List, Row } from '@/components/ui/list';
import { Text } from '@/components/ui/text';
import { useTimeZone, useToday } from '@/hooks/useClock';
import { dayWithYear } from '@/lib/format';
import { showFailure, showToast } from '@/lib/toast';

const ALL = { name: 'all other devices' };

export default function OtherDevices({ devices, signOut }) {
	const today = useToday();
	const timeZone = useTimeZone();
	const [chosen, setChosen] = useState(null);

	function historyOf({ lastUsedAt, signedInAt }) {
		const used = `Last used ${timeAgo(daysBetween(localDate(lastUsedAt, timeZone), today))}`;
		return signedInAt ? `${used}\nSigned in ${dayWithYear(localDate(signedInAt, timeZone))}` : used;
	}

	const confirm = () =>
		signOut.mutate(chosen.id, {
			onSuccess: () => showToast(`Signed out ${nameOfDevice(chosen)}`),
			onError: showFailure,
			onSettled: () => setChosen(null),
		});

	if (devices.length === 0) {
		return (
			<List>
				<Row icon="shield" tone="treatment" title="None" detail="You are signed in only here." />
			</List>
		);
	}
	return (
		<>
			<Text variant="muted">Lost one, or see one that is not yours? Tap it to sign it out.</Text>
			<List>
				{devices.map((device) => (
					<ActionRow
						key={device.id}
						icon={iconOfDevice(device)}
						title={nameOfDevice(device)}
						detail={historyOf(device)}
						endIcon="log-out"
						onPress={() => setChosen(device)}
					/>
				))}
			</List>
			<Button variant="outline" className="mt-2" onPress={() => setChosen(ALL)}>
				Sign out all other devices
			</Button>
			{chosen && (
				<ConfirmDialog
					open
					title={`Sign out ${nameOfDevice(chosen)}?`}
					message="A device loses access at once, and removes your diary when Evenkeel next connects on it. It keeps only what it had not yet sent."
					confirmLabel={chosen === ALL ? 'Sign them out' : 'Sign it out'}
					busy={signOut.isPending}
					onConfirm={confirm}
					onCancel={() => setChosen(null)}
				/>
			)}
		</>
	);
}
