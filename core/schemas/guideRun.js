import * as z from 'zod';
import { dateField, idField, instantField, orUnknown, scaleField, syncFields } from './fields.js';

/** A guide that she followed to its end. A cooldown is kept on its episode instead. */
export const guideRunSchema = z.looseObject({
	id: idField,
	guideId: idField,
	at: instantField,
	date: dateField,
	rating: orUnknown(scaleField('The rating', 3)),
	...syncFields,
});
