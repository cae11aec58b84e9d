import { Button } from '@/components/ui/button';
import { List, Row, SwitchRow } from '@/components/ui/list';
import { Notice } from '@/components/ui/notice';
import { Section } from '@/components/ui/section';
import { useHealthLink } from '@/hooks/sleep/useHealthLink';

const PURPOSE =
	'Fills in your hours asleep. Evenkeel reads nothing else, and keeps only the hours that you save.';

export default function HealthLinkFields() {
	const { storeName, isOn, setIsOn, access, refusal, wasRefused, openSettings } = useHealthLink();
	const isUnavailable = access === 'unavailable';
	const row = { icon: 'moon', tone: 'sleep', title: `Sleep from ${storeName}` };

	return (
		<Section title="Sleep" hint={isUnavailable ? undefined : PURPOSE}>
			<List>
				{isUnavailable && !isOn ? (
					<Row {...row} detail={refusal} />
				) : (
					<SwitchRow {...row} detail={isUnavailable && refusal} checked={isOn} onChange={setIsOn} />
				)}
			</List>
			{access === 'denied' && (isOn || wasRefused) && (
				<Notice
					tone="warm"
					title="Sleep is not being read on this phone"
					message={`${refusal} You can still enter your hours yourself.`}
				>
					<Button
						variant="outline"
						className="mt-2"
						onPress={wasRefused ? openSettings : () => setIsOn(true)}
					>
						{wasRefused ? `Open ${storeName}` : 'Allow on this phone'}
					</Button>
				</Notice>
			)}
		</Section>
	);
}
