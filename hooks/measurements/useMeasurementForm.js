import { toKilograms, usualWeightUnit, WEIGHT_UNITS } from '@evenkeel/core/measurements/measurements';
import { checkPressure, measurementSchema } from '@evenkeel/core/schemas/measurement';
import { useState } from 'react';
import { newId } from '@/device/ids';
import { phoneRegion } from '@/device/locale';
import { useAccount } from '@/hooks/account/useAccount';
import { useToday } from '@/hooks/useClock';
import { useSavingForm } from '@/hooks/useSavingForm';

function kilogramsOf({ amount, pounds, weightUnit }) {
	const isEmpty = amount === null && (weightUnit !== 'st' || pounds === null);
	return isEmpty ? null : toKilograms({ amount, pounds }, weightUnit);
}

function checkWeight(values, context) {
	const refuse = (message) => context.addIssue({ code: 'custom', path: ['amount'], message });
	const weightKg = kilogramsOf(values);
	const { error } = measurementSchema.shape.weightKg.safeParse(weightKg);
	if (error) refuse(error.issues[0].message);
	else if (!weightKg && !values.systolic && !values.diastolic)
		refuse('Add a blood pressure, a weight or both.');
}

const schema = measurementSchema
	.pick({ date: true, systolic: true, diastolic: true })
	.superRefine(checkPressure)
	.superRefine(checkWeight);

/** The form for a new measurement. Her weight starts in the unit of her `earlier` ones. */
export function useMeasurementForm(earlier) {
	const { diary } = useAccount();
	const [id] = useState(newId);
	const weightUnit =
		earlier.find((each) => WEIGHT_UNITS[each.weightUnit])?.weightUnit ?? usualWeightUnit(phoneRegion());
	return useSavingForm({
		schema,
		defaultValues: {
			date: useToday(),
			systolic: null,
			diastolic: null,
			amount: null,
			pounds: null,
			weightUnit,
		},
		write(values) {
			const { date, systolic, diastolic } = values;
			const weightKg = kilogramsOf(values);
			const enteredAt = new Date(diary.progress.trueTime()).toISOString();
			const weight = weightKg && { weightKg, weightUnit: values.weightUnit };
			return diary.save('measurements', [{ id, date, enteredAt, systolic, diastolic, ...weight }]);
		},
	});
}
