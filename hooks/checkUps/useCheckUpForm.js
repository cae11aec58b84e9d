import { IMPACTS, PHQ4 } from '@evenkeel/core/checkUps/questions';
import { checkUpSchema } from '@evenkeel/core/schemas/checkUp';
import { useState } from 'react';
import { useAccount } from '@/hooks/account/useAccount';
import { useSavingForm } from '@/hooks/useSavingForm';

const SCALES = Object.keys({ ...IMPACTS, ...PHQ4.items });

const schema = checkUpSchema
	.pick(Object.fromEntries([...SCALES, 'intimate'].map((name) => [name, true])))
	.refine((values) => values.intimate.length > 0 || SCALES.some((name) => values[name] !== null), {
		path: ['intimate'],
		error: 'Answer at least one question, or close this for now.',
	});

/** The form for a date's check-up. It starts blank, so that last month's answers do not steer her. */
export function useCheckUpForm(date, checkUp) {
	const { diary } = useAccount();
	const [opened] = useState(checkUp);
	const answers = Object.fromEntries(SCALES.map((name) => [name, opened?.[name] ?? null]));
	return useSavingForm({
		schema,
		defaultValues: { ...answers, intimate: opened?.intimate ?? [] },
		write: (values) => diary.saveForm('checkUps', { opened, values: { id: date, date, ...values } }),
	});
}
