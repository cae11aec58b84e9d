import { instantOf } from '../../instantOf.js';

const PREFIX = 'counted-';

export const isFromCount = ({ id }) => id.startsWith(PREFIX);

/** A day's count as episodes with no time. Their ids follow from the day, so that a second import makes no more. */
export function countedEpisodes({ date, type, count }, timeZone) {
	const at = new Date(instantOf(date, '12:00', timeZone)).toISOString();
	return Array.from({ length: count }, (_, index) => ({
		id: `${PREFIX}${date}-${type}-${index + 1}`,
		type,
		date,
		at,
		timeUnknown: true,
	}));
}
