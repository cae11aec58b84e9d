import { localDate } from '@evenkeel/core/dates';
import { phoneTimeZone } from '@/device/locale';

/** This instant, with her zone and date. */
export function readClock() {
	const now = Date.now();
	const timeZone = phoneTimeZone();
	return { now, timeZone, today: localDate(now, timeZone) };
}
