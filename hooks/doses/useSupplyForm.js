import { supplySchema } from '@evenkeel/core/schemas/treatment';
import { useAccount } from '@/hooks/account/useAccount';
import { useToday } from '@/hooks/useClock';
import { useSavingForm } from '@/hooks/useSavingForm';

const schema = supplySchema.pick({ perDose: true }).extend({ count: supplySchema.shape.count.nullable() });

/** The form for counting a treatment's supply. An empty count stops the counting. */
export function useSupplyForm(treatment, left) {
	const { diary } = useAccount();
	const today = useToday();
	return useSavingForm({
		schema,
		defaultValues: { count: left ?? null, perDose: treatment.supply?.perDose ?? 1 },
		write(values) {
			const countedAt = new Date(diary.progress.trueTime()).toISOString();
			const supply = values.count === null ? null : { ...values, countedOn: today, countedAt };
			return diary.update('treatments', treatment, { supply });
		},
	});
}
