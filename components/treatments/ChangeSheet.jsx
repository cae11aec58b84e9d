import { doseOn } from '@evenkeel/core/treatments/events';
import { isCoil } from '@evenkeel/core/treatments/hormones';
import { useState } from 'react';
import TreatmentDate from '@/components/treatments/TreatmentDate';
import TreatmentForm from '@/components/treatments/TreatmentForm';
import WhyFields from '@/components/treatments/WhyFields';
import { FormSheet } from '@/components/ui/form-sheet';
import { FormInput } from '@/components/ui/input';
import { ActionRow, List } from '@/components/ui/list';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useChangeForm } from '@/hooks/treatments/useChangeForm';
import { useToday } from '@/hooks/useClock';
import { goBack } from '@/lib/goBack';

const CHANGES = [
	{ type: 'dose', icon: 'sliders', title: 'A new dose', dateLabel: 'From' },
	{ type: 'refit', icon: 'refresh-cw', title: 'A new coil', dateLabel: 'Fitted on' },
	{ type: 'schedule', icon: 'calendar', title: 'Different days or times' },
	{ type: 'switch', icon: 'shuffle', title: 'Switch to something else' },
	{ type: 'stop', icon: 'pause-circle', title: 'Stop', dateLabel: 'Last day' },
	{ type: 'sideEffect', icon: 'edit-3', title: 'Note a side effect', dateLabel: 'Noticed on' },
];

function ChangeForm({ treatment, change: { type, title, dateLabel }, reason }) {
	const today = useToday();
	const sheet = useChangeForm(treatment, { type, reason });
	const { control } = sheet.form;
	const dose = doseOn(treatment, today);
	return (
		<FormSheet
			home="/more/treatments"
			title={title}
			subtitle={treatment.name}
			savedMessage="Change saved"
			sheet={sheet}
		>
			{type === 'dose' && (
				<FormInput
					control={control}
					name="dose"
					label="New dose"
					hint={`As your prescription says.${dose ? ` Until now: ${dose}.` : ''}`}
				/>
			)}
			<TreatmentDate
				control={control}
				name="date"
				label={dateLabel}
				hint={type === 'stop' && 'Nothing is due after this day. Its history stays.'}
				allowsFuture={type !== 'sideEffect'}
			/>
			<WhyFields control={control} name={treatment.name} asksReason={['dose', 'stop'].includes(type)} />
		</FormSheet>
	);
}

/** One change to a treatment. Given its `type`, and perhaps a `reason`, it opens on that form. */
export default function ChangeSheet({ treatment, type: givenType, reason }) {
	const [type, setType] = useState(givenType);
	const change = CHANGES.find((each) => each.type === type);
	if (type === 'switch') return <TreatmentForm replaced={treatment} reason={reason} />;
	if (type === 'schedule') return <TreatmentForm treatment={treatment} isScheduleOnly />;
	if (change) return <ChangeForm treatment={treatment} change={change} reason={reason} />;

	const leftOut = isCoil(treatment) ? ['dose', 'schedule'] : ['refit'];
	return (
		<Sheet title="What has changed?" subtitle={treatment.name} onClose={() => goBack('/more/treatments')}>
			<List>
				{CHANGES.filter((each) => !leftOut.includes(each.type)).map((each) => (
					<ActionRow
						key={each.type}
						icon={each.icon}
						tone="treatment"
						title={each.title}
						onPress={() => setType(each.type)}
					/>
				))}
			</List>
			<Text variant="caption">
				Everything before the change stays as it was. Please talk to your doctor before you change or stop a
				medicine.
			</Text>
		</Sheet>
	);
}
