import { addDays, daysBetween, rangeEnding } from '../dates.js';
import { entryRefusal } from '../diary/checkIns.js';
import { checkInsDisagree, clearChanges, DAYS_TO_COMPARE, isClearChange } from '../patterns/changes.js';
import { EPISODE_NOUNS } from '../patterns/episodeWords.js';
import { figuresFor } from '../patterns/figures.js';
import { counted, listed } from '../words.js';
import { doseChangesOf, isOngoing, treatmentEvents } from './events.js';
import { beforeAndAfterInWords } from './sentences.js';

const DAYS_EACH_SIDE = 42;
const DAYS_TO_SEE_CHANGE = 14;
const DAYS_TO_SEE_NONE = 28;
const MOST_SENTENCES = 4;
const CATCH_UP = 'If you remember those days, you can add them in the calendar.';

export const VERDICTS = {
	too_early: 'Too early to tell',
	too_few: 'Not enough to compare',
	unchanged: 'Nothing has clearly changed',
	easier: 'Some things got easier',
	harder: 'Some things got harder',
	mixed: 'Some things got easier, and some harder',
};

const notBefore = ({ from, to }, first) => ({ from: first > from ? first : from, to });

/**
 * What to compare for a treatment: its start, and its latest dose change if it has one. Each turn has up to six weeks
 * `before` its `date`, and up to the latest six weeks on the treatment `since`.
 */
export function turnsOf(treatment, today) {
	const isOver = !isOngoing(treatment, today);
	const last = isOver ? treatment.stopDate : today;
	const turn = (type, date, previousDate) => ({
		type,
		date,
		isOver,
		treatmentId: treatment.id,
		before: notBefore(rangeEnding(addDays(date, -1), DAYS_EACH_SIDE), previousDate),
		since: notBefore(rangeEnding(last, DAYS_EACH_SIDE), date),
	});
	const dates = [...new Set([treatment.startDate, ...doseChangesOf(treatment).map(({ date }) => date)])];
	const start = turn('start', treatment.startDate);
	return dates.length > 1 ? [start, turn('doseChange', dates.at(-1), dates.at(-2))] : [start];
}

function shortfall({ isOver, date }, { days, today }, before, since) {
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
	return since.checkInCount < DAYS_TO_COMPARE
		? lacking(since.checkInCount, isOver ? 'on it' : 'since')
		: null;
}

/** Her commonest troubles, to show with their counts when none of them changed. */
function mainTroubles(before, since) {
	const [symptom] = before.symptoms;
	return [
		{ before: symptom, after: since.symptoms.find(({ id }) => id === symptom?.id) },
		{ before: before.roughNight, after: since.roughNight },
	].filter((sides) => sides.before?.days > 0 && sides.after?.knownDays > 0);
}

function caveats({ treatments = [] }, turn, before, since) {
	const fewerTaps = Object.keys(EPISODE_NOUNS)
		.filter(
			(type) =>
				checkInsDisagree(type, before, since) && isClearChange(before.episodes[type], since.episodes[type]),
		)
		.map(
			(type) => `You logged fewer ${EPISODE_NOUNS[type][1]}, but your check-ins do not show the same drop.`,
		);
	const others = treatments.filter(({ id }) => id !== turn.treatmentId);
	const events = treatmentEvents(others, { from: turn.before.from, to: turn.since.to });
	const names = [...new Set(events.map(({ treatment }) => treatment.name))];
	return names.length > 0 ? [...fewerTaps, `${listed(names)} also changed in this time.`] : fewerTaps;
}

function verdictOn(changes, isEarly) {
	if (changes.length === 0) return isEarly ? 'too_early' : 'unchanged';
	if (changes.every(({ isEasier }) => isEasier)) return 'easier';
	return changes.some(({ isEasier }) => isEasier) ? 'mixed' : 'harder';
}

/** The clearest few, with room kept for one that went the other way. */
function worthSaying(changes) {
	const isToldAsEpisodes = ({ after }) =>
		changes.some(({ id, kind }) => kind === 'episodes' && id === after.loggedAlsoAs);
	const shown = changes.filter((change) => !isToldAsEpisodes(change)).slice(0, MOST_SENTENCES);
	const contrary = changes.find(({ isEasier }) => isEasier !== changes[0].isEasier);
	return contrary && !shown.includes(contrary) ? [...shown.slice(0, -1), contrary] : shown;
}

/**
 * The weeks before and since one of `turnsOf`, in words. It says what changed, and never why or what to take.
 * @returns {{ verdict: keyof VERDICTS, sentences: string[], caveats: string[] }}
 */
export function compareAround(diary, turn) {
	const [before, since] = [figuresFor(diary, turn.before), figuresFor(diary, turn.since)];
	const days = daysBetween(turn.date, turn.since.to) + 1;
	const lack = shortfall(turn, { days, today: diary.today }, before, since);
	if (lack) return { ...lack, caveats: [] };

	const changes = clearChanges(before, since);
	const shown = changes.length > 0 ? worthSaying(changes) : mainTroubles(before, since);
	return {
		verdict: verdictOn(changes, days < DAYS_TO_SEE_NONE && !turn.isOver),
		sentences: shown.map((sides) => beforeAndAfterInWords(sides, turn.isOver ? 'while on it' : 'since')),
		caveats: caveats(diary, turn, before, since),
	};
}
