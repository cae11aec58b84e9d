import { supplySchema } from '@evenkeel/core/schemas/treatment';
import { daysBehindDoses } from '@evenkeel/core/treatments/dueToday';
import { timeOfCount } from '@evenkeel/core/treatments/supply';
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
		async write(values) {
			const recent = await diary.read('doses', daysBehindDoses(today, [treatment]));
			const countedAt = timeOfCount(treatment, recent, diary.progress.trueTime());
			const supply = values.count === null ? null : { ...values, countedOn: today, countedAt };
			return diary.update('treatments', treatment, { supply });
		},
	});
}
