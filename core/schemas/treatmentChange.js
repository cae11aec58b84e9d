import * as z from 'zod';
import { doseSince } from '../treatments/events.js';
import { dateField } from './fields.js';
import { newDoseField, reasonField, sideEffectField } from './treatment.js';

/** Why she changed a treatment. `otherEffect` is a side effect in her own words. */
export const whyFields = {
	reason: reasonField,
	sideEffects: z.array(sideEffectField),
	otherEffect: sideEffectField,
};

/** A stop or a switch cannot be dated so early that it would undo a dose that she has been on. */
export const endDateField = (treatment, today) =>
	dateField.refine(
		(date) => date >= doseSince(treatment, today),
		`This is before your present dose of ${treatment.name} began.`,
	);

const dateWhileOn = ({ startDate, stopDate }) =>
	dateField
		.refine((date) => date >= startDate, 'This is before the treatment started.')
		.refine((date) => !stopDate || date <= stopDate, 'This is after it stopped.');

/** The form for a change of some `type` to a treatment. */
export const changeSchema = (treatment, type, today) =>
	z
		.object({
			date: type === 'stop' ? endDateField(treatment, today) : dateWhileOn(treatment),
			dose: type === 'dose' ? newDoseField : z.string(),
			...whyFields,
		})
		.refine(
			({ sideEffects, otherEffect }) => type !== 'sideEffect' || sideEffects.length > 0 || otherEffect,
			{
				path: ['otherEffect'],
				error: 'Choose a side effect, or write your own.',
			},
		);
