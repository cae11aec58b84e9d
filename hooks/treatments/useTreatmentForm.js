import { endDateField, whyFields } from '@evenkeel/core/schemas/treatmentChange';
import { isSameValue } from '@evenkeel/core/sync/answers';
import { fieldsAfter } from '@evenkeel/core/treatments/changes';
import {
	answersFor,
	answersFromName,
	answersSchema,
	treatmentFrom,
} from '@evenkeel/core/treatments/treatmentAnswers';
import { useState } from 'react';
import { newId } from '@/device/ids';
import { useAccount } from '@/hooks/account/useAccount';
import { useToday } from '@/hooks/useClock';
import { useSavingForm } from '@/hooks/useSavingForm';

/** Stops one treatment and starts another in a single write. */
function saveSwitch(diary, replaced, treatment, why) {
	const change = { ...why, type: 'switch', date: treatment.startDate };
	return diary.edit('treatments', [replaced, treatment], (stored, { id }) => {
		if (id === treatment.id) return { ...treatment, switchedFrom: replaced.id };
		return stored.deleted ? null : { ...stored, ...fieldsAfter(stored, change) };
	});
}

/** The form for a `saved` treatment, or for a new one, which may take over from one that is `replaced`. */
export function useTreatmentForm({ saved, replaced, reason = '', asksStart = false }) {
	const { diary } = useAccount();
	const [id] = useState(() => saved?.id ?? newId());
	// Her answers are compared with the first ones, so midnight must not move those.
	const [today] = useState(useToday());
	const schema = answersSchema(saved, today);
	const carriedOver = replaced && {
		reason,
		sideEffects: [],
		otherEffect: '',
		remind: replaced.remind ?? null,
	};

	const sheet = useSavingForm({
		schema: replaced ? schema.safeExtend({ ...whyFields, startDate: endDateField(replaced, today) }) : schema,
		defaultValues: { ...answersFor(saved, today), ...carriedOver, lacksStart: asksStart },
		write(answers) {
			const values = { ...treatmentFrom(answers, saved, today), id };
			return replaced
				? saveSwitch(diary, replaced, values, answers)
				: diary.saveForm('treatments', { opened: saved, values });
		},
	});

	/** Just before the name or the start changes, renews each answer that they filled in and she has left alone. */
	function fillIn(field, value) {
		const { getValues, setValue, formState } = sheet.form;
		const options = { shouldDirty: true, shouldValidate: formState.isSubmitted };
		if (field === 'startDate') setValue('lacksStart', false);
		const answers = getValues();
		const [before, after] = [answers, { ...answers, [field]: value }].map(answersFromName);
		for (const name of saved ? [] : Object.keys(after)) {
			if (isSameValue(answers[name], before[name])) setValue(name, after[name], options);
		}
	}

	return { ...sheet, fillIn, today };
}
