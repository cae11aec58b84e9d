import { checkInToSave, haveSameAnswers, resumeDraft } from '@evenkeel/core/diary/checkInForm';
import { repeatableParts } from '@evenkeel/core/diary/checkIns';
import { useEffect, useRef, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useAccount } from '@/hooks/account/useAccount';
import { useCheckInQuestions } from '@/hooks/checkIn/useCheckInQuestions';
import { useSaving } from '@/hooks/checkIn/useSaving';
import { useUser } from '@/hooks/diary/useUser';
import { useHealthHours } from '@/hooks/sleep/useHealthHours';
import { dropDraft, keepDraft } from '@/services/checkIn/drafts';

function openForm({ date, saved, dayBefore, draft, lastNight }, isRepeat, offeredIds) {
	const { opened, values } = resumeDraft(date, saved, draft);
	const repeated = isRepeat ? repeatableParts(dayBefore, offeredIds) : null;
	const overnight = !saved && !draft && lastNight ? { timesWoken: lastNight.timesWoken } : null;
	// A draft that began as a repeat already holds the copy, with her changes to it.
	const defaultValues = { lastEvening: {}, ...values, ...overnight, ...(!draft?.isRepeat && repeated) };
	const untouched = draft ? { lastEvening: {}, ...opened } : defaultValues;
	return { opened, repeated, defaultValues, untouched };
}

/**
 * The check-in's form, which keeps a draft while it holds a change. `lastEvening` holds her corrections to the flags of
 * the day before. `healthHours` prefills a new check-in, and turns null once she sets or clears the hours herself.
 */
export function useCheckInForm(start, { isRepeat, step, onSaved, onFailure }) {
	const { date, saved, dayBefore, draft } = start;
	const { diary } = useAccount();
	const questions = useCheckInQuestions(start);
	const offeredIds = questions.offered.map(({ id }) => id);
	const [{ opened, repeated, defaultValues, untouched }] = useState(() =>
		openForm(start, isRepeat, offeredIds),
	);
	const form = useForm({ defaultValues });

	const { healthLinkOn } = useUser();
	const hasEditedHours = useWatch({ control: form.control, name: 'hasEditedHours' });
	const healthHours = useHealthHours(date, { isWanted: !saved && !hasEditedHours });

	const [hasChanges, setHasChanges] = useState(Boolean(draft));
	const isDrafting = useRef(false);
	useEffect(() => {
		// A draft is a convenience. If storage is failing, Save says so.
		const keep = () =>
			keepDraft(diary, date, { opened, values: form.getValues(), isRepeat, step }).catch(() => {});
		if (isDrafting.current) keep();
		return form.subscribe({
			formState: { values: true },
			callback({ name }) {
				if (!name) return;
				const overridesHealth = healthLinkOn && Boolean(form.getValues('hasEditedHours'));
				isDrafting.current = overridesHealth || !haveSameAnswers(form.getValues(), untouched);
				setHasChanges(isDrafting.current);
				if (isDrafting.current) keep();
				else dropDraft(diary, date).catch(() => {});
			},
		});
	}, [form, diary, date, opened, untouched, isRepeat, step, healthLinkOn]);

	async function write() {
		const { lastEvening, hasEditedHours: edited, ...checkIn } = form.getValues();
		const prefilled = healthHours !== null && { sleepHours: healthHours, sleepSource: 'health' };
		const values = { ...checkIn, ...prefilled };
		await diary.saveForm('checkIns', checkInToSave({ opened, values, offeredIds, flags: questions.flags }));
		if (dayBefore && Object.keys(lastEvening).length > 0)
			await diary.update('checkIns', dayBefore, lastEvening);
		if (hasChanges) await dropDraft(diary, date);
	}

	const saving = useSaving(write, { onSaved, onFailure });
	return { form, questions, repeated, healthHours, hasChanges, ...saving };
}
