import NoRemindersNotice from '@/components/reminders/NoRemindersNotice';
import { List, Row, SwitchRow } from '@/components/ui/list';
import { Section } from '@/components/ui/section';
import { TimePicker } from '@/components/ui/time-picker';
import { useReminder } from '@/hooks/reminders/useReminder';

const EVENING = '20:00';
const ON_A_PHONE = 'One a day at most, and it says nothing about your health.';
const IN_A_BROWSER = 'Only the phone app can send reminders. It will use the time that you set here.';

export default function ReminderFields() {
	const { time, setTime, access } = useReminder();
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
			{time !== null && <NoRemindersNotice />}
		</Section>
	);
}
