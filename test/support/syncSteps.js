import { sees, tap } from './browser.js';

export const MORNING = { time: '2026-11-10T08:00:00Z' };
export const TODAY = '2026-11-10';

/** From Today, fills in a check-in and presses Save. */
export async function submitCheckIn(page) {
	const steps = [['Check in'], ['Poor', 'radio'], ['Next'], ['Good', 'radio'], ['Next'], ['Save']];
	for (const [name, role] of steps) await tap(page, name, role);
}

export async function checkInOffline(page) {
	await page.context().setOffline(true);
	await submitCheckIn(page);
	await sees(page, 'Check-in done');
}

export async function openSettings(page) {
	await tap(page, 'More', 'tab');
	await tap(page, /^Settings/);
}

export const syncedDates = async (her) => (await her.download()).checkIns.map(({ date }) => date).sort();
