import { reviewChange } from '@evenkeel/core/appointments/appointments';
import { appointmentSchema, savedQuestionSchema } from '@evenkeel/core/schemas/appointment';
import { useState } from 'react';
import * as z from 'zod';
import { newId } from '@/device/ids';
import { useAccount } from '@/hooks/account/useAccount';
import { useUser } from '@/hooks/diary/useUser';
import { useToday } from '@/hooks/useClock';
import { useSavingForm } from '@/hooks/useSavingForm';

const detailsSchema = appointmentSchema.pick({ time: true, place: true, remind: true }).extend({
	day: z.string('Choose the date.'),
	purpose: z.string('Choose what it is for.'),
});
const preparationSchema = appointmentSchema.pick({ concern: true });
const agreedSchema = appointmentSchema.pick({ agreed: true, nextReviewOn: true });
const questionSchema = savedQuestionSchema.pick({ text: true });

/** Saves fields to a record as it was when its form opened, or to a new one. */
function useFieldSaving(entity, record) {
	const { diary } = useAccount();
	const [{ opened, id }] = useState(() => ({ opened: record, id: record?.id ?? newId() }));
	return (values) => diary.saveForm(entity, { opened, values: { id, ...values } });
}

export function useAppointmentForm(appointment) {
	const { day = null, time = null, purpose = null, place = null, remind = false } = appointment ?? {};
	const write = useFieldSaving('appointments', appointment);
	return useSavingForm({
		schema: detailsSchema,
		defaultValues: { day, time, purpose, place, remind },
		write,
	});
}

export function usePreparationForm(appointment) {
	const save = useFieldSaving('appointments', appointment);
	const today = useToday();
	return useSavingForm({
		schema: preparationSchema,
		defaultValues: { concern: appointment.concern ?? null },
		write: (values) => save({ ...values, preparedOn: today }),
	});
}

/** Notes what was agreed, files the `questions` that she does not keep, and sets her next review. */
export function useAgreedForm(appointment, questions) {
	const { diary } = useAccount();
	const save = useFieldSaving('appointments', appointment);
	const user = useUser();
	const today = useToday();
	const { id, day, notedOn, agreed = null, nextReviewOn = null } = appointment;

	async function write({ kept, ...values }) {
		const isNews = !notedOn || values.nextReviewOn !== nextReviewOn;
		const review = isNews && reviewChange(appointment, values.nextReviewOn, user);
		if (review) await diary.updateProfile(review);
		for (const question of questions.filter((each) => !kept.includes(each.id)))
			await diary.update('savedQuestions', question, { appointmentId: id });
		await save({ ...values, notedOn: notedOn ?? today });
	}

	const schema = agreedSchema.refine((values) => !values.nextReviewOn || values.nextReviewOn > day, {
		path: ['nextReviewOn'],
		error: 'Choose a date after this appointment.',
	});
	return useSavingForm({ schema, defaultValues: { agreed, nextReviewOn, kept: [] }, write });
}

/** Saving a question that is already among the `open` ones leaves one. */
export function useQuestionForm(question, startingText, open) {
	const { diary } = useAccount();
	const save = useFieldSaving('savedQuestions', question);
	return useSavingForm({
		schema: questionSchema,
		defaultValues: { text: question?.text ?? startingText },
		async write({ text }) {
			if (!question && open.some((other) => other.text === text)) return;
			await save({ text, savedAt: question?.savedAt ?? new Date(diary.progress.trueTime()).toISOString() });
		},
	});
}
