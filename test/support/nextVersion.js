import { register } from 'node:module';
import { dateField, idField, syncFields } from '@evenkeel/core/schemas/fields';
import * as z from 'zod';

register('./resolve-next-version.js', import.meta.url);

const address = new URL('./thisVersion.js?next', import.meta.url);

/** An invented later release: a second copy of the phone and the server, with a new field, list and entity. */
export const nextVersion = await import(address);

const { ENTITIES } = nextVersion;
const checkInSchema = ENTITIES.checkIns.schema();
const pains = z.array(z.looseObject({ place: z.string(), level: z.int() }));

ENTITIES.checkIns.schema = () =>
	checkInSchema.safeExtend({ energy: z.int().optional(), pains: pains.optional() });
ENTITIES.checkIns.merge.byEntry.pains = 'place';
ENTITIES.walks = {
	hers: true,
	dated: true,
	schema: () =>
		z.looseObject({ id: idField, date: dateField, place: z.string(), minutes: z.int(), ...syncFields }),
};
