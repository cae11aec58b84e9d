import { hasDay } from './daySets.js';
import { findPatterns } from './findPatterns.js';
import { isFelt, itemsIn } from './items.js';
import { occasionOf } from './phrases.js';
import { windowsFor } from './rules.js';

const [YESTERDAY, TODAY] = [0, 1];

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

/** The patterns of every window of her tier, the steady ones first. */
export function patternsForTier(diary, hasPlus) {
	const patterns = windowsFor(hasPlus).flatMap((window) => findPatterns(diary, window));
	return ['steady', 'early'].flatMap((grade) => patterns.filter(({ strength }) => strength === grade));
}

/** The one for Today: the first about something that she felt, since two habits going together tell her little. */
export const leadingPattern = (patterns) =>
	patterns.find(({ kind, aId, bId }) => isFelt(bId) || (kind === 'co_occur' && isFelt(aId))) ?? patterns[0];

function wordingOf(trigger, outcome, { isSteady, isAboutToday }) {
	const may = isSteady ? 'may' : 'might';
	const doubt = isSteady ? '' : ' It is only an early sign.';
	const lead = `After ${occasionOf(trigger)}${isAboutToday ? ' yesterday' : ''}`;
	const isNight = outcome.id === 'roughNight';
	if (isNight && isAboutToday) return `${lead}, you ${may} have had a rough night.${doubt} ${GO_GENTLY}`;

	const ahead = isNight ? 'tonight' : 'tomorrow';
	const outlook = `${occasionOf(outcome)} ${may} be more likely ${isAboutToday ? 'today' : ahead}`;
	return `${lead}, ${outlook}.${doubt} ${SMALL_HELPS.get(outcome.thing) ?? GO_GENTLY}`;
}

/**
 * The heads-up from the first pattern that calls for one, or null. A trigger today warns about tomorrow,
 * and one yesterday warns about today, until today is logged.
 * @returns {{ date: string, level: 'heads_up', reasonPatternId: string, text: string } | null}
 *   `date` is today: the only date on which `text` is true.
 */
export function headsUpFor(diary, patterns) {
	const { items } = itemsIn(diary, 2);
	const itemWith = (id) => items.find((item) => item.id === id);
	const isTodayLogged = diary.checkIns.some(({ date, deleted }) => date === diary.today && !deleted);

	for (const pattern of patterns.filter(({ kind, bId }) => kind === 'follows' && isFelt(bId))) {
		const trigger = itemWith(pattern.aId);
		const isAboutToday = !isTodayLogged && hasDay(trigger.present, YESTERDAY);
		if (isAboutToday || hasDay(trigger.present, TODAY)) {
			const text = wordingOf(trigger, itemWith(pattern.bId), {
				isSteady: pattern.strength === 'steady',
				isAboutToday,
			});
			return { date: diary.today, level: 'heads_up', reasonPatternId: pattern.id, text };
		}
	}
	return null;
}
