import * as z from 'zod';
import { dateField } from './fields.js';
import { newDoseField, reasonField, sideEffectField } from './treatment.js';

/** Why she changed a treatment. `otherEffect` is a side effect in her own words. */
export const whyFields = {
	reason: reasonField,
	sideEffects: z.array(sideEffectField),
	otherEffect: sideEffectField,
};

/** The form for a change of some `type` to a treatment. */
export const changeSchema = ({ startDate, stopDate }, type) =>
	z
		.object({
			date: dateField
				.refine((date) => date >= startDate, 'This is before the treatment started.')
				.refine((date) => type !== 'dose' || !stopDate || date <= stopDate, 'This is after it stopped.'),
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
