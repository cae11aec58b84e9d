import { blankCheckIn, repeatableParts, trackedOnSave } from '@evenkeel/core/diary/checkIns';
import { checkInSchema } from '@evenkeel/core/schemas/checkIn';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { checkInDraftName } from '@/constants/drafts';
import { useAccount } from '@/hooks/account/useAccount';
import { useSymptomDefs } from '@/hooks/diary/useSymptomDefs';
import { useHealthHours } from '@/hooks/sleep/useHealthHours';

const resolver = zodResolver(checkInSchema.omit({ updatedAt: true }), undefined, { raw: true });

/**
 * The check-in's form. `lastEvening` holds her corrections to the flags of the day before.
 * `healthHours` prefills a new check-in, and turns null once she sets or clears the hours herself.
 */
export function useCheckInForm({ date, saved, dayBefore, draft }, { repeat, onSaved }) {
	const { diary } = useAccount();
	const wasLogged = (id) => saved?.symptoms.some(({ symptomId }) => symptomId === id);
	const offered = useSymptomDefs().filter(({ id, active }) => active || wasLogged(id));
	const offeredIds = offered.map(({ id }) => id);

	const repeated = repeat && dayBefore ? repeatableParts(dayBefore, offeredIds) : null;
	const form = useForm({
		resolver,
		defaultValues: { ...(saved ?? blankCheckIn(date)), lastEvening: {}, ...repeated, ...draft },
	});

	const hasEditedHours = useWatch({ control: form.control, name: 'hasEditedHours' });
	const healthHours = useHealthHours(date, { isWanted: !saved && !hasEditedHours });

	useEffect(() => {
		// The draft holds only what she changed, so it does not undo what another phone saves meanwhile.
		const changes = { ...draft };
		return form.subscribe({
			formState: { values: true },
			callback({ name, values }) {
				if (!name) return;
				changes[name] = values[name];
				// A draft is a convenience. If storage is failing, Save says so.
				diary.local.set(checkInDraftName(date), changes).catch(() => {});
			},
		});
	}, [form, diary, date, draft]);

	const saving = useMutation({
		async mutationFn({ lastEvening, hasEditedHours: edited, ...checkIn }) {
			const tracked = trackedOnSave(checkIn, saved, offeredIds);
			const prefilled = healthHours !== null && { sleepHours: healthHours, sleepSource: 'health' };
			await diary.saveForm('checkIns', {
				opened: saved ?? blankCheckIn(date),
				values: { ...checkIn, ...prefilled, tracked, note: checkIn.note?.trim() || null },
			});
			if (dayBefore && Object.keys(lastEvening).length > 0)
				await diary.update('checkIns', dayBefore, lastEvening);
			await diary.local.set(checkInDraftName(date), null);
		},
		onSuccess: onSaved,
	});

	return {
		form,
		offered,
		healthHours,
		save: form.handleSubmit((values) => saving.mutate(values)),
		isSaving: saving.isPending || saving.isSuccess,
		error: saving.error,
	};
}
