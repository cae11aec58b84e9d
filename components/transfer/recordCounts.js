import { ENTITIES, HER_ENTITIES } from '@evenkeel/core/sync/entities';
import { listed } from '@evenkeel/core/words';

// Her days come first. A definition is called new, so that it is not taken for something that she logged.
const isDefinition = (entity) => entity.endsWith('Defs');

/** "3,650 check-ins and 1 treatment", from `countOf(entity)`. Empty when there are none. */
export function recordCounts(countOf) {
	const phrases = HER_ENTITIES.filter((entity) => countOf(entity) > 0)
		.sort((a, b) => isDefinition(a) - isDefinition(b))
		.map((entity) => {
			const name = `${isDefinition(entity) ? 'new ' : ''}${ENTITIES[entity].label}`;
			return `${countOf(entity).toLocaleString()} ${name}${countOf(entity) === 1 ? '' : 's'}`;
		});
	return listed(phrases);
}
