import { counted } from '../words.js';

export const EPISODE_NOUNS = {
	hot_flash: ['hot flash', 'hot flashes'],
	anxiety: ['wave of anxiety', 'waves of anxiety'],
};

const UNITS = [
	{ days: 1, name: 'a day' },
	{ days: 7, name: 'a week' },
	{ days: 30, name: 'a month' },
];

/** The shortest unit in which no rate rounds to nothing, and rates that differ widely do not round alike. */
function unitFor(means) {
	const rates = means.filter((mean) => mean > 0);
	const [low, high] = [Math.min(...rates), Math.max(...rates)];
	const fits = ({ days }) =>
		low * days >= 0.85 && (high < 1.25 * low || Math.round(low * days) < Math.round(high * days));
	return UNITS.find(fits) ?? UNITS.at(-1);
}

/**
 * One or two episode measures in one unit, the first in full and the second in short:
 * `['about 6 hot flashes a day', 'about 2']`.
 */
export function ratesInWords(first, second) {
	const [one, many] = EPISODE_NOUNS[first.id];
	const unit = unitFor([first.mean, second?.mean]);
	const amountOf = ({ mean }) => Math.max(1, Math.round(mean * unit.days));
	const full = first.total > 0 ? `about ${counted(amountOf(first), one, many)} ${unit.name}` : `no ${many}`;
	if (!second?.total) return [full, 'none'];
	return [full, first.total > 0 ? `about ${amountOf(second)}` : `about ${amountOf(second)} ${unit.name}`];
}
