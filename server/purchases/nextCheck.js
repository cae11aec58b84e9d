import { DAY_MS } from '@evenkeel/core/dates';

export const SOON_MS = 60 * 60_000;

// Past the stores' usual time for a refund, a paused subscription or retrying a declined card.
const WATCH_MS = 120 * DAY_MS;

/** When to ask the store about a purchase again, or null once it is settled for good. */
export function nextCheck({ state, at, expiresAt }, now, isUnconfirmed = false) {
	const age = now - Date.parse(expiresAt ?? at);
	if (age > WATCH_MS) return null;
	const hasJustLapsed = state === 'expired' && age < DAY_MS;
	const wait = state === 'pending' || isUnconfirmed || hasJustLapsed ? SOON_MS : DAY_MS;
	return new Date(now + (age < 0 ? Math.min(wait, -age) : wait));
}
