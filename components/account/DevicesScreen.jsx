import { iconOfDevice, nameOfDevice } from '@/components/account/deviceLabels';
import OtherDevices from '@/components/account/OtherDevices';
import SignOutRow from '@/components/account/SignOutRow';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { List, Row } from '@/components/ui/list';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { Skeleton } from '@/components/ui/skeleton';
import { useDevices } from '@/hooks/account/useDevices';
import { failureMessage } from '@/lib/failureMessage';

export default function DevicesScreen() {
	const { list, signOut } = useDevices();
	if (list.error) {
		return (
			<Screen>
				<EmptyState
					icon="cloud-off"
					title="Your devices could not be listed"
					message={failureMessage(list.error)}
				>
					<Button variant="secondary" busy={list.isFetching} onPress={() => list.refetch()}>
						Try again
					</Button>
				</EmptyState>
			</Screen>
		);
	}
	if (!list.data) {
		return (
			<Screen>
				<Skeleton cards={2} />
			</Screen>
		);
	}

	const [thisOne, ...others] = list.data.devices;
	return (
		<Screen className="gap-6">
			<Section title="This device">
				<List>
					<Row
						icon={iconOfDevice(thisOne)}
						tone="treatment"
						title={nameOfDevice(thisOne)}
						detail="In use now"
					/>
					<SignOutRow title="Sign out here" />
				</List>
			</Section>
			<Section title="Other devices">
				<OtherDevices devices={others} signOut={signOut} />
			</Section>
		</Screen>
	);
}
