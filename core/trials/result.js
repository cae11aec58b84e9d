import { readDays } from '../diary/days.js';
import { flagOn } from '../diary/flags.js';
import { figuresFor } from '../patterns/figures.js';
import { daysInWords, shareInWords } from '../patterns/periodInWords.js';
import { compareAround } from '../treatments/compare.js';
import { turnOn } from '../treatments/turns.js';

/** One of `trialsOn`, as a turn to compare around. */
export const turnOfTrial = ({ record, lastDate }) =>
	turnOn({ type: 'trial', date: record.startDate, lastDate, isOver: true, focusId: record.outcomeId });

/** Her answer for the flag on each day of a trial: true, false, or null when it was not recorded. */
export const answersDuring = (diary, trial) =>
	readDays(diary, turnOfTrial(trial).since).map(({ checkIn }) => flagOn(checkIn, trial.record.flagId));

/** The before-and-since of a finished trial. `kept` says how much of a break it was, and is null when unknown. */
export function trialResult(diary, trial) {
	const turn = turnOfTrial(trial);
	const [before, during] = [turn.before, turn.since].map((range) =>
		figuresFor({ ...diary, symptomDefs: [] }, range).flags.find(({ id }) => id === trial.record.flagId),
	);
	const logged = `You logged ${trial.without} on ${daysInWords(before)} before, and ${shareInWords(during)} during the break.`;
	const doubt =
		during.mean > before.mean / 2 ? ' That is close to usual, so these weeks say little about it.' : '';
	return {
		...compareAround(diary, turn),
		kept: before.knownDays > 0 && during.knownDays > 0 ? logged + doubt : null,
	};
}
