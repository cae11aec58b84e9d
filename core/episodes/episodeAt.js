import { localDate } from '../dates.js';

/** A new episode at an instant, filed under her date at that instant. */
export const episodeAt = (instant, timeZone, fields) => ({
	at: new Date(instant).toISOString(),
	date: localDate(instant, timeZone),
	source: 'app',
	...fields,
});
