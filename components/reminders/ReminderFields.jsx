import { Button } from '@/components/ui/button';
import { List, Row, SwitchRow } from '@/components/ui/list';
import { Notice } from '@/components/ui/notice';
import { Section } from '@/components/ui/section';
import { TimePicker } from '@/components/ui/time-picker';
import { useReminder } from '@/hooks/reminders/useReminder';

const EVENING = '20:00';
const ON_A_PHONE = 'One a day at most, and it says nothing about your health.';
const IN_A_BROWSER = 'Only the phone app can send reminders. It will use the time that you set here.';

export default function ReminderFields() {
	const { time, setTime, access, allow } = useReminder();
	const isBlocked = access === 'blocked';
	return (
		<Section title="Reminder" hint={access === 'unavailable' ? IN_A_BROWSER : ON_A_PHONE}>
			<List>
				<SwitchRow
					icon="bell"
					tone="mood"
					title="Daily reminder"
					checked={time !== null}
					onChange={(on) => setTime(on ? EVENING : null)}
				/>
				{time !== null && (
					<Row icon="clock" tone="mood" title="Time">
						<TimePicker label="Reminder time" value={time} onChange={setTime} />
					</Row>
				)}
			</List>
			{time !== null && (isBlocked || access === 'askable') && (
				<Notice
					tone="warm"
					icon="bell-off"
					title="No reminders on this phone"
					message="Notifications are off for Evenkeel. Allow them and your reminder will start."
				>
					<Button variant="outline" className="mt-2" onPress={allow}>
						{isBlocked ? 'Open phone settings' : 'Allow notifications'}
					</Button>
				</Notice>
			)}
		</Section>
	);
}
