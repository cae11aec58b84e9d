import { addDays, daysBetween } from '../dates.js';
import { entryRefusal } from '../diary/checkIns.js';
import {
	clearChanges,
	clearestEachWay,
	DAYS_TO_COMPARE,
	isClearChange,
	levelThatMovedMost,
	ratingsOfEpisodes,
	symptomPairs,
} from '../patterns/changes.js';
import { EPISODE_NOUNS, ratesInWords } from '../patterns/episodeWords.js';
import { figuresFor } from '../patterns/figures.js';
import { counted, listed } from '../words.js';
import { treatmentEvents } from './events.js';
import { beforeAndAfterInWords, stillHardInWords } from './sentences.js';

export const DAYS_TO_SEE_CHANGE = 14;
export const DAYS_TO_SEE_NONE = 28;
const MOST_WEEKS_OF_DRIFT = 12;
const MOST_SENTENCES = 4;
const CATCH_UP = 'If you remember those days, you can add them in the calendar.';
const MAY_BE_A_SPELL = 'Symptoms also come in good and bad spells, and this could be one of them.';

export const VERDICTS = {
	too_early: 'Too early to tell',
	too_few: 'Not enough to compare',
	unchanged: 'Nothing has clearly changed',
	easier: 'Some things got easier',
	harder: 'Some things got harder',
	mixed: 'Some things got easier, and some harder',
};

/** What to call the later side. */
function sinceInWords({ type, isOver }) {
	if (type === 'trial') return 'during the break';
	if (type === 'stop') return isOver ? 'after' : 'since';
	return isOver ? 'while on it' : 'since';
}

function shortfall(turn, { days, today }, before, since) {
	const { isOver, date } = turn;
	const lacking = (count, when, ...advice) => ({
		verdict: 'too_few',
		sentences: [
			`A comparison needs ${DAYS_TO_COMPARE} check-ins from the weeks ${when}, and you have ${count || 'none'}.`,
			...advice,
		],
	});
	if (before.checkInCount < DAYS_TO_COMPARE) {
		const canCatchUp = !entryRefusal(addDays(date, -DAYS_TO_COMPARE), today);
		return lacking(before.checkInCount, 'before', ...(canCatchUp ? [CATCH_UP] : []));
	}
	if (days < DAYS_TO_SEE_CHANGE) {
		const sentence = isOver
			? `It lasted ${counted(days, 'day')}, and a comparison needs two weeks.`
			: `Keep checking in, and a first comparison will be here in ${counted(DAYS_TO_SEE_CHANGE - days, 'day')}.`;
		return { verdict: isOver ? 'too_few' : 'too_early', sentences: [sentence] };
	}
	return since.checkInCount < DAYS_TO_COMPARE ? lacking(since.checkInCount, sinceInWords(turn)) : null;
}

/** Her commonest troubles, to show with their counts when none of them changed. */
function mainTroubles(earlier, later) {
	const [symptom = []] = symptomPairs(earlier, later)
		.filter((pair) => pair.every(({ days, ratings }) => 2 * ratings.days >= days))
		.sort(([a], [b]) => b.days - a.days || b.load - a.load);
	const flashes = [earlier, later].map(({ episodes }) => episodes.hot_flash);
	const areCounted = flashes.every(({ knownDays }) => knownDays >= DAYS_TO_COMPARE);
	const isSaid = symptom[0]?.loggedAlsoAs === 'hot_flash';
	const isDaily = symptom.length > 0 && symptom.every(({ mean }) => mean === 1);
	return [
		areCounted && !isSaid ? flashes : [],
		isDaily ? levelThatMovedMost(symptom) : symptom,
		[earlier.roughNight, later.roughNight],
	]
		.map(([before, after]) => ({ before, after }))
		.filter(({ before, after }) => before?.days > 0 && after.knownDays > 0);
}

/** The thing that a turn is about, if it has one, to show with its counts whether or not it changed. */
function focusOf({ focusId }, earlier, later) {
	const symptom = symptomPairs(earlier, later).find(([{ id }]) => id === focusId);
	const [before, after] =
		symptom?.map((side) => (symptom[0].strongDays > 0 ? side.strong : side)) ??
		[earlier, later].map((figures) => figures.episodes[focusId] ?? figures[focusId]);
	return before?.knownDays > 0 && after?.knownDays > 0 ? { before, after } : null;
}

function unconfirmedTaps(changes, before, since) {
	return Object.entries(EPISODE_NOUNS).flatMap(([type, [, many]]) => {
		const [was, is] = [before.episodes[type], since.episodes[type]];
		const [rated] = ratingsOfEpisodes(type, before, since) ?? [];
		const isFewer = is.mean < was.mean;
		const isTold = changes.some(({ id, isEasier }) => [type, rated?.id].includes(id) && isEasier === isFewer);
		if (!rated || isTold || !isClearChange(was, is)) return [];
		const [amount, move] = isFewer ? ['fewer', 'drop'] : ['more', 'rise'];
		return `You logged ${amount} ${many}, but your check-ins do not show the same ${move}.`;
	});
}

/** Her diary cannot tell episodes that have stopped from taps that have, so it says what it does know. */
function lapsedTaps(before, since) {
	return Object.keys(EPISODE_NOUNS).flatMap((type) => {
		const [was, is] = [before.episodes[type], since.episodes[type]];
		const hasLapsed = was.days >= DAYS_TO_COMPARE && is.knownDays < DAYS_TO_COMPARE;
		if (!hasLapsed || ratingsOfEpisodes(type, before, since)) return [];
		const later = is.total > 0 ? `only ${is.total}` : 'none';
		return `You logged ${ratesInWords(was)[0]} before, and ${later} in the later weeks. Your diary cannot tell whether they stopped or went unlogged.`;
	});
}

function otherTreatments({ treatments = [] }, { treatmentIds, before, since }) {
	const others = treatments.filter(({ id }) => !treatmentIds.includes(id));
	const events = treatmentEvents(others, { from: before.from, to: since.to });
	const names = [...new Set(events.map(({ treatment }) => treatment.name))];
	return names.length > 0 ? [`${listed(names)} also changed in this time.`] : [];
}

/** Symptoms drift by themselves, so each week between the two sides is as many chances of a fluke again. */
export const cautionFor = ({ before, since }) =>
	1 + Math.min((daysBetween(before.to, since.from) - 1) / 7, MOST_WEEKS_OF_DRIFT);

function verdictOn(changes, isEarly) {
	if (changes.length === 0) return isEarly ? 'too_early' : 'unchanged';
	if (changes.every(({ isEasier }) => isEasier)) return 'easier';
	return changes.some(({ isEasier }) => isEasier) ? 'mixed' : 'harder';
}

/**
 * The weeks before and since a turn, in words. It says what changed, and never why or what to take.
 * `stillHard` is there when something weighs on at least half of her days since, and the turn is not over.
 * @returns {{ verdict: keyof VERDICTS, sentences: string[], caveats: string[], stillHard?: string }}
 */
export function compareAround(diary, turn) {
	const [before, since] = [figuresFor(diary, turn.before), figuresFor(diary, turn.since)];
	const days = daysBetween(turn.date, turn.since.to) + 1;
	const lack = shortfall(turn, { days, today: diary.today }, before, since);
	const caution = cautionFor(turn);
	const changes = lack ? [] : clearChanges(before, since, { caution });
	const mayBeSpells =
		lack || changes.length > 0 ? [] : clearChanges(before, since, { caution, allowsForSpells: false });
	const moved = [...changes, ...mayBeSpells];
	const focus = !moved.some(({ id }) => id === turn.focusId) && focusOf(turn, before, since);
	const unchanged = focus ? [focus] : mainTroubles(before, since);
	const shown = moved.length > 0 ? clearestEachWay(moved, MOST_SENTENCES) : unchanged;
	const inWords = (sides) => beforeAndAfterInWords(sides, sinceInWords(turn));
	const stillHard = !turn.isOver && days >= DAYS_TO_SEE_CHANGE && stillHardInWords(since, shown);
	if (lack) return { ...lack, caveats: [], ...(stillHard && { stillHard }) };
	return {
		verdict: verdictOn(changes, days < DAYS_TO_SEE_NONE && !turn.isOver),
		sentences: shown.map(inWords),
		caveats: [
			...(mayBeSpells.length > 0 ? [MAY_BE_A_SPELL] : []),
			...(focus && moved.length > 0 ? [inWords(focus)] : []),
			...unconfirmedTaps(moved, before, since),
			...lapsedTaps(before, since),
			...otherTreatments(diary, turn),
		],
		...(stillHard && { stillHard }),
	};
}
