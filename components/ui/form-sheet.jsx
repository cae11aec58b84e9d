import { useEffect } from 'react';
import { useFormState } from 'react-hook-form';
import { Button } from '@/components/ui/button';
import { LeaveQuestion } from '@/components/ui/leave-question';
import { Failure } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { goBack } from '@/lib/goBack';
import { showToast } from '@/lib/toast';

/**
 * The frame of a form, whose `sheet` is from useSavingForm. It closes once saved, or when `isDone`.
 * With no screen behind it, it closes to `home`.
 */
export function FormSheet({ sheet, home, savedMessage, isDone, children, ...titles }) {
	const { form, save, isSaving, isSaved, error } = sheet;
	const { isDirty, errors } = useFormState({ control: form.control });

	useEffect(() => {
		if (isSaved && savedMessage) showToast(savedMessage);
		if (isSaved || isDone) goBack(home);
	}, [isSaved, isDone, savedMessage, home]);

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
			{...titles}
			onClose={() => goBack(home)}
			onSave={save}
			canSave={!isSaving && !isSaved}
			footer={footer}
		>
			{children}
			<LeaveQuestion hasChanges={isDirty && !isSaved && !isDone} />
		</Sheet>
	);
}
