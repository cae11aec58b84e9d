import { checkTreatmentDates, treatmentSchema } from '@evenkeel/core/schemas/treatment';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { newId } from '@/device/ids';
import { useAccount } from '@/hooks/account/useAccount';
import { useToday } from '@/hooks/useClock';

const resolver = zodResolver(
	treatmentSchema.omit({ id: true, updatedAt: true }).superRefine(checkTreatmentDates),
);

/** The form for a `saved` treatment, or for a new one. */
export function useTreatmentForm(saved) {
	const { diary } = useAccount();
	const today = useToday();
	const [opened] = useState(saved);
	const blank = { name: '', kind: null, startDate: today, stopDate: null, doseChanges: [] };
	const form = useForm({ resolver, defaultValues: { ...blank, ...saved, dose: saved?.dose ?? '' } });
	const saving = useMutation({
		mutationFn: (values) =>
			diary.saveForm('treatments', {
				opened,
				values: { ...values, id: opened?.id ?? newId(), dose: values.dose || null },
			}),
	});
	return {
		form,
		save: form.handleSubmit((values) => saving.mutate(values)),
		isSaving: saving.isPending,
		isSaved: saving.isSuccess,
		error: saving.error,
	};
}
