import { counted } from '../words.js';
import { keyOf } from './bestPairs.js';
import { hasDay } from './daySets.js';
import { countsOf, pairsAmong } from './findPatterns.js';
import { itemsIn } from './items.js';
import { isMedicine, KEEP_TAKING } from './medicines.js';
import { occasionOf } from './phrases.js';

/** How far back a heads-up's record goes, on any tier. */
export const RECORD_DAYS = 90;

// A short record is pulled towards an even chance, as if it had this many more days that went half each way.
const PRIOR_DAYS = 8;

// To be worded with confidence, it must be this likely, and this much likelier than after other days.
const CONFIDENT = { chance: 0.66, aboveOtherDays: 0.1 };

const GO_GENTLY = 'Leaving a little room to rest may help.';
const SMALL_HELPS = new Map([
	['roughNight', 'A cool, dark bedroom may help.'],
	['lowMood', 'A short walk or a word with a friend may help.'],
	['hot_flash', 'Light layers and cool water nearby may help.'],
	['anxiety', 'A few minutes of slow breathing may help.'],
	['night-sweats', 'Light bedding and a cool room may help.'],
	['brain-fog', 'Writing down what matters most may help.'],
	['headaches', 'Regular meals and water may help.'],
	['joint-aches', 'Some gentle movement may help.'],
]);

/**
 * Every pattern in a result of `itemsIn` that calls for a heads-up, whether or not it is among the five shown.
 * Its trigger today warns about tomorrow, and its trigger yesterday warns about today, until today is logged.
 */
export function warningsAmong(period) {
	const { window, items, checkedIn } = period;
	const today = window - 1;
	const warnsOfToday = ({ present }) => !hasDay(checkedIn, today) && hasDay(present, today - 1);
	const from = items.filter((item) => warnsOfToday(item) || hasDay(item.present, today));
	const to = items.filter(({ isFelt }) => isFelt);
	return pairsAmong(period, { from, to, kinds: ['follows'], most: Infinity }).map((pair) => ({
		id: `${window}:${keyOf(pair)}`,
		pair,
		window,
		isAboutToday: warnsOfToday(pair.a),
	}));
}

const chanceOf = ({ support, total }) => (support + PRIOR_DAYS / 2) / (total + PRIOR_DAYS);

const shareOf = ({ support, total }) => support / total;

function recordInWords(record, isConfident) {
	const { support, total, comparison } = record;
	const held = `In your last ${RECORD_DAYS} days that held ${support} of ${counted(total, 'time')}`;
	if (isConfident) return `${held}.`;
	if (shareOf(record) <= 0.5) return `${held}, so it may well not this time.`;
	if (comparison && shareOf(record) - shareOf(comparison) < CONFIDENT.aboveOtherDays)
		return `${held}, though other days were much the same.`;
	return `${held}, so it is only an early sign.`;
}

function wordingOf({ pair: { a, b }, isAboutToday }, record, isConfident) {
	const may = isConfident ? 'may' : 'might';
	const isNight = b.id === 'roughNight';
	const ahead = isNight ? 'tonight' : 'tomorrow';
	const [outlook, help] =
		isNight && isAboutToday
			? [`you ${may} have had a rough night`, GO_GENTLY]
			: [
					`${occasionOf(b)} ${may} be more likely ${isAboutToday ? 'today' : ahead}`,
					SMALL_HELPS.get(b.thing) ?? SMALL_HELPS.get(b.id) ?? GO_GENTLY,
				];
	const lead = `After ${occasionOf(a)}${isAboutToday ? ' yesterday' : ''}, ${outlook}.`;
	return [lead, recordInWords(record, isConfident), isMedicine(a) ? KEEP_TAKING : help].join(' ');
}

/**
 * The heads-up from the warning that her last 90 days support best, or null when there is no warning.
 * `periods` holds `itemsIn` for each window of her tier.
 * @returns {{ date, level: 'heads_up', reasonPatternId, window, isConfident, text } | null}
 *   `date` is today: the only date on which `text` is true.
 */
export function headsUpFrom(periods, diary) {
	const warnings = periods.flatMap(warningsAmong);
	if (warnings.length === 0) return null;
	const period = periods.find(({ window }) => window === RECORD_DAYS) ?? itemsIn(diary, RECORD_DAYS);
	const byId = new Map(period.items.map((item) => [item.id, item]));
	const judged = warnings.map((warning) => {
		const { kind, a, b } = warning.pair;
		const record = countsOf({ kind, a: byId.get(a.id), b: byId.get(b.id) });
		const chance = chanceOf(record);
		const lead = record.comparison ? shareOf(record) - shareOf(record.comparison) : 0;
		const isConfident = chance >= CONFIDENT.chance && lead >= CONFIDENT.aboveOtherDays;
		return { warning, record, chance, isConfident };
	});
	const isBetter = (x, y) =>
		(x.isConfident - y.isConfident ||
			x.chance - y.chance ||
			y.warning.pair.a.isFelt - x.warning.pair.a.isFelt ||
			x.warning.window - y.warning.window) > 0;
	const { warning, record, isConfident } = judged.reduce((best, next) =>
		isBetter(next, best) ? next : best,
	);
	return {
		date: diary.today,
		level: 'heads_up',
		reasonPatternId: warning.id,
		window: warning.window,
		isConfident,
		text: wordingOf(warning, record, isConfident),
	};
}
