import { changeSchema } from '@evenkeel/core/schemas/treatmentChange';
import { fieldsAfter } from '@evenkeel/core/treatments/changes';
import { useAccount } from '@/hooks/account/useAccount';
import { useToday } from '@/hooks/useClock';
import { useSavingForm } from '@/hooks/useSavingForm';

/** The form for a new dose, a new coil, a stop or a side effect. */
export function useChangeForm(treatment, { type, reason = '' }) {
	const { diary } = useAccount();
	const today = useToday();
	return useSavingForm({
		schema: changeSchema(treatment, type, today),
		defaultValues: { date: today, dose: '', reason, sideEffects: [], otherEffect: '' },
		write: (change) =>
			diary.saveForm('treatments', {
				opened: treatment,
				values: fieldsAfter(treatment, { ...change, type }),
			}),
	});
}
