import { addDays, DAY_MS, localDate } from '@evenkeel/core/dates';
import { aCheckIn } from './records.js';

/** Sends a store token as her phone would. The product that it names decides nothing. */
export const verify = (her, storeToken, product = 'report_single') =>
	her.call('POST', '/purchases/verify', { product, storeToken });

export const askForReport = (her, fields) =>
	her.call('POST', '/reports', { days: 30, questions: [], ...fields });

/** Her tier, credits and the state of each purchase and report, as a sync delivers them. */
export async function planOf(her) {
	const { user, purchases, reports } = await her.download();
	return {
		tier: user.tier,
		credits: user.reportCredits,
		purchases: purchases.map(({ state }) => state).sort(),
		reports: reports.map(({ status }) => status).sort(),
	};
}

/** A check-in on each of `count` days in a row, the last of them `daysAgo`. */
export const recentCheckIns = (count, daysAgo = 0) =>
	Array.from({ length: count }, (_, index) =>
		aCheckIn(addDays(localDate(Date.now(), 'UTC'), -index - daysAgo)),
	);

/** A clock for the server that a test can move on. Sessions lapse with it, so sign in again afterwards. */
export function movableClock() {
	let ahead = 0;
	return { now: () => Date.now() + ahead, passDays: (days) => void (ahead += Math.round(days * DAY_MS)) };
}
