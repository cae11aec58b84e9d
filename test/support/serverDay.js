import assert from 'node:assert/strict';
import { eventually } from './eventually.js';

export const rated = (symptomId, severity) => ({ symptomId, severity });

/** Waits until the server's check-in for a date has some fields. */
export const serverHoldsDay = (her, date, fields) =>
	eventually(async () => {
		const checkIn = (await her.download()).checkIns.find(({ id }) => id === date);
		assert.deepEqual(checkIn, { ...checkIn, ...fields });
	});
