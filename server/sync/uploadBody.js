import { LIMITS } from '@evenkeel/core/limits';
import { tombstoneSchema } from '@evenkeel/core/schemas/fields';
import { aboutEntity, HER_ENTITIES, herEntitiesIn } from '@evenkeel/core/sync/entities';
import * as z from 'zod';

const described = (schema) => z.toJSONSchema(schema, { io: 'input' });

// Records are only described here, for OpenAPI. They are checked one by one later, so that a bad one is refused alone.
const listOf = (entity) =>
	z
		.array(z.unknown().meta({ anyOf: [aboutEntity(entity).schema(), tombstoneSchema].map(described) }))
		.optional();

export const countRecords = (upload) =>
	herEntitiesIn(upload).reduce((count, entity) => count + upload[entity].length, 0);

export const uploadBody = z
	.looseObject({
		user: z
			.looseObject({})
			.meta({ properties: described(aboutEntity('user').schema()).properties })
			.nullish(),
		...Object.fromEntries(HER_ENTITIES.map((entity) => [entity, listOf(entity)])),
	})
	.refine(
		(upload) => countRecords(upload) <= LIMITS.recordsPerUpload,
		`Send up to ${LIMITS.recordsPerUpload} records at a time.`,
	);
