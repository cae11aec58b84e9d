import { counted, listed } from '../words.js';
import { nightAt } from './sleepingHours.js';

// Taps this close together belong to one spell awake.
const ONE_WAKING_MS = 30 * 60_000;

function spellsAmong(instants) {
	const sorted = [...instants].sort((a, b) => a - b);
	return sorted.filter((instant, index) => index === 0 || instant - sorted[index - 1] > ONE_WAKING_MS);
}

/**
 * What she logged in the night that ends on `date`, across midnight: `{ hotFlashes, anxiety, wasSleepless, timesWoken }`.
 * `sleepless` holds the instants at which she tapped "Can't sleep".
 */
export function readNight({ episodes, sleepless = [] }, date, { timeZone, hours }) {
	const isInNight = (instant) => nightAt(instant, timeZone, hours) === date;
	const logged = episodes.filter(({ at, timeUnknown }) => !timeUnknown && isInNight(Date.parse(at)));
	const awake = sleepless.filter(isInNight);
	const spells = spellsAmong([...logged.map(({ at }) => Date.parse(at)), ...awake]);
	return {
		hotFlashes: logged.filter(({ type }) => type === 'hot_flash'),
		anxiety: logged.filter(({ type }) => type === 'anxiety'),
		wasSleepless: awake.length > 0,
		// Just after bedtime she has not yet been asleep.
		timesWoken: spells.filter((start) => isInNight(start - ONE_WAKING_MS)).length,
	};
}

/** One sentence about a result of `readNight`, or null when she logged nothing. */
export function nightInWords({ hotFlashes, anxiety, wasSleepless }) {
	const things = [
		hotFlashes.length > 0 && counted(hotFlashes.length, 'hot flash', 'hot flashes'),
		anxiety.length > 0 && counted(anxiety.length, 'wave of anxiety', 'waves of anxiety'),
		wasSleepless && 'trouble sleeping',
	].filter(Boolean);
	return things.length > 0 ? `Overnight you logged ${listed(things)}.` : null;
}
