import { useEffect, useState } from 'react';
import { useFormState } from 'react-hook-form';
import TreatmentFields from '@/components/treatments/TreatmentFields';
import { Button } from '@/components/ui/button';
import { LeaveQuestion } from '@/components/ui/leave-question';
import { Failure } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useRemoval } from '@/hooks/diary/useRemoval';
import { useTreatmentForm } from '@/hooks/treatments/useTreatmentForm';
import { goBack } from '@/lib/goBack';
import { showToast } from '@/lib/toast';

const close = () => goBack('/more/treatments');

export default function TreatmentForm({ treatment }) {
	// Kept as it was opened, so that a sync cannot turn an edit into a new treatment.
	const [saved] = useState(treatment);
	const { form, save, isSaving, isSaved, error } = useTreatmentForm(saved);
	const { isDirty, errors } = useFormState({ control: form.control });
	const remove = useRemoval('treatments', 'Treatment deleted');
	const isDeleted = Boolean(saved) && !treatment;
	const [wantsDeletion, setWantsDeletion] = useState(false);
	const isDone = isSaved || (wantsDeletion && isDeleted);

	useEffect(() => {
		if (isSaved) showToast('Treatment saved');
		if (isDone) close();
	}, [isSaved, isDone]);

	function deleteIt() {
		setWantsDeletion(true);
		remove(treatment ?? saved);
	}

	const footer = (
		<>
			<Failure error={error} />
			{Object.keys(errors).length > 0 && <Text variant="error">Please check what is marked above.</Text>}
			<Button busy={isSaving || isSaved} onPress={save}>
				Save
			</Button>
		</>
	);
	return (
		<Sheet
			title={saved ? 'Edit treatment' : 'New treatment'}
			onClose={close}
			onSave={save}
			canSave={!isSaving && !isSaved}
			footer={footer}
		>
			<TreatmentFields control={form.control} />
			{saved && (
				<Button variant="danger" onPress={deleteIt}>
					Delete treatment
				</Button>
			)}
			<LeaveQuestion hasChanges={isDirty && !isDone} />
		</Sheet>
	);
}
