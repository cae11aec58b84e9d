import { useController } from 'react-hook-form';
import NoRemindersNotice from '@/components/reminders/NoRemindersNotice';
import { Field } from '@/components/ui/field';
import { List, SwitchRow } from '@/components/ui/list';
import { useNotificationAccess } from '@/hooks/reminders/useNotificationAccess';
import { showFailure } from '@/lib/toast';

const IN_A_BROWSER =
	'Only the phone app can send reminders. Here, Treatments offers a file for your calendar.';

export default function DoseReminderFields({ control }) {
	const { access, ask } = useNotificationAccess();
	const { field: remind } = useController({ control, name: 'remind' });
	const { field: byName } = useController({ control, name: 'remindByName' });

	function setRemind(isOn) {
		if (isOn) ask().catch(showFailure);
		remind.onChange(isOn);
	}

	return (
		<Field hint={access === 'unavailable' && IN_A_BROWSER}>
			<List>
				<SwitchRow
					icon="bell"
					tone="treatment"
					title="Remind me"
					checked={Boolean(remind.value)}
					onChange={setRemind}
				/>
				{remind.value && (
					<SwitchRow
						icon="eye"
						tone="treatment"
						title="Show the medicine"
						detail="Anyone who sees your screen can read this"
						checked={Boolean(byName.value)}
						onChange={byName.onChange}
					/>
				)}
			</List>
			{remind.value && <NoRemindersNotice isDose />}
		</Field>
	);
}
