import { listed } from '@evenkeel/core/words';
import { RECORD_NAMES } from '@/constants/transfer';

/** "3,650 check-ins and 1 treatment", from `countOf(entity)`. Empty when there are none. */
export function recordCounts(countOf) {
	const phrases = Object.entries(RECORD_NAMES)
		.filter(([entity]) => countOf(entity) > 0)
		.map(
			([entity, name]) => `${countOf(entity).toLocaleString()} ${name}${countOf(entity) === 1 ? '' : 's'}`,
		);
	return listed(phrases);
}
