import { useState } from 'react';
import ScheduleFields from '@/components/treatments/ScheduleFields';
import TreatmentFields from '@/components/treatments/TreatmentFields';
import WhyFields from '@/components/treatments/WhyFields';
import { Button } from '@/components/ui/button';
import { FormSheet } from '@/components/ui/form-sheet';
import { useRemoval } from '@/hooks/diary/useRemoval';
import { useTreatmentForm } from '@/hooks/treatments/useTreatmentForm';

/** Edits a `treatment`, or adds one. A new one can take over from one that is `replaced`. */
export default function TreatmentForm({ treatment, replaced, reason, asksStart, isScheduleOnly }) {
	// Kept as it was opened, so that a sync cannot turn an edit into a new treatment.
	const [saved] = useState(treatment);
	const { fillIn, today, ...sheet } = useTreatmentForm({ saved, replaced, reason, asksStart });
	const { control } = sheet.form;
	const remove = useRemoval('treatments', 'Treatment deleted');
	const [wantsDeletion, setWantsDeletion] = useState(false);

	function deleteIt() {
		setWantsDeletion(true);
		remove(treatment ?? saved);
	}

	if (isScheduleOnly)
		return (
			<FormSheet
				home="/more/treatments"
				title="Schedule"
				subtitle={saved.name}
				savedMessage="Schedule saved"
				sheet={sheet}
			>
				<ScheduleFields control={control} saved={saved} today={today} />
			</FormSheet>
		);
	return (
		<FormSheet
			home="/more/treatments"
			title={saved ? 'Edit treatment' : 'New treatment'}
			subtitle={replaced && `In place of ${replaced.name}`}
			savedMessage="Treatment saved"
			sheet={sheet}
			isDone={wantsDeletion && !treatment}
		>
			<TreatmentFields control={control} saved={saved} today={today} onFillIn={fillIn} canStop={!replaced} />
			{replaced && <WhyFields control={control} name={replaced.name} />}
			{saved && (
				<Button variant="danger" onPress={deleteIt}>
					Delete treatment
				</Button>
			)}
		</FormSheet>
	);
}
