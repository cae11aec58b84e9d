import { PURPOSES } from '@evenkeel/core/appointments/appointments';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import NoRemindersNotice from '@/components/reminders/NoRemindersNotice';
import { Button } from '@/components/ui/button';
import { DateField } from '@/components/ui/date-field';
import { Field } from '@/components/ui/field';
import { FormSheet } from '@/components/ui/form-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { FormInput } from '@/components/ui/input';
import { ActionRow, List, RadioList, Row, SwitchRow } from '@/components/ui/list';
import { TimePicker } from '@/components/ui/time-picker';
import { useAppointmentForm } from '@/hooks/appointments/useAppointmentForms';
import { useRemoval } from '@/hooks/diary/useRemoval';
import { useNotificationAccess } from '@/hooks/reminders/useNotificationAccess';
import { APPOINTMENTS } from '@/lib/appointmentRoutes';
import { optionsOf } from '@/lib/options';
import { showFailure } from '@/lib/toast';

const DETAILS = { first: 'To talk about what is happening', review: 'To see how a treatment is going' };
const PURPOSE_OPTIONS = optionsOf(PURPOSES).map((option) => ({ ...option, detail: DETAILS[option.value] }));

function TimeAndReminder({ control }) {
	const { field: time } = useController({ control, name: 'time' });
	const { field: remind } = useController({ control, name: 'remind' });
	const { access, ask } = useNotificationAccess();

	function setRemind(isOn) {
		if (isOn) ask().catch(showFailure);
		remind.onChange(isOn);
	}

	return (
		<Field hint={remind.value && access === 'unavailable' && 'Only the phone app can send reminders.'}>
			<List>
				{time.value ? (
					<Row icon="clock" title="Time">
						<TimePicker label="Time" value={time.value} onChange={time.onChange} />
						<IconButton
							icon="x"
							size={20}
							color="muted-foreground"
							label="Clear the time"
							onPress={() => time.onChange(null)}
						/>
					</Row>
				) : (
					<ActionRow icon="clock" title="Add a time" endIcon="plus" onPress={() => time.onChange('09:00')} />
				)}
				<SwitchRow
					icon="bell"
					title="Remind me"
					detail="Three days ahead, and the evening before"
					checked={remind.value}
					onChange={setRemind}
				/>
			</List>
			{remind.value && <NoRemindersNotice />}
		</Field>
	);
}

export default function AppointmentSheet({ appointment }) {
	const sheet = useAppointmentForm(appointment);
	const { control } = sheet.form;
	const day = useController({ control, name: 'day' });
	const purpose = useController({ control, name: 'purpose' });
	const remove = useRemoval('appointments', 'Appointment deleted');
	const [isDeleted, setIsDeleted] = useState(false);
	return (
		<FormSheet
			home={APPOINTMENTS}
			title="Appointment"
			savedMessage="Appointment saved"
			sheet={sheet}
			isDone={isDeleted}
		>
			<DateField
				allowsFuture
				label="Date"
				value={day.field.value}
				onChange={day.field.onChange}
				error={day.fieldState.error?.message}
			/>
			<Field label="What is it for?" error={purpose.fieldState.error?.message}>
				<RadioList
					label="What is it for?"
					options={PURPOSE_OPTIONS}
					value={purpose.field.value}
					onChange={purpose.field.onChange}
				/>
			</Field>
			<TimeAndReminder control={control} />
			<FormInput control={control} name="place" label="Who or where" hint="Optional." />
			{appointment && (
				<Button
					variant="danger"
					icon="trash-2"
					onPress={() => remove(appointment).then(() => setIsDeleted(true))}
				>
					Delete appointment
				</Button>
			)}
		</FormSheet>
	);
}
