import { List, Row, SwitchRow } from '@/components/ui/list';
import { TimePicker } from '@/components/ui/time-picker';
import { useProfileChange, useUser } from '@/hooks/diary/useUser';

const EVENING = '20:00';

export default function ReminderFields() {
	const { reminderTime } = useUser();
	const changeProfile = useProfileChange();
	const setTime = (time) => changeProfile({ reminderTime: time });
	return (
		<List>
			<SwitchRow
				icon="bell"
				title="Daily reminder"
				checked={reminderTime !== null}
				onChange={(on) => setTime(on ? EVENING : null)}
			/>
			{reminderTime !== null && (
				<Row icon="clock" title="Time">
					<TimePicker label="Reminder time" value={reminderTime} onChange={setTime} />
				</Row>
			)}
		</List>
	);
}
