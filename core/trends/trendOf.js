import { addDays, daysBetween } from '../dates.js';
import { readDays } from '../diary/days.js';
import { loggedAlsoAs } from '../diary/symptoms.js';
import { clearChanges, DAYS_TO_COMPARE } from '../patterns/changes.js';
import { figuresFor } from '../patterns/figures.js';
import { beforeAndAfterInWords } from '../treatments/sentences.js';
import { spansOf } from './spans.js';
import { subjectInWords, valueOn } from './subjects.js';

function meanOf(values) {
	const known = values.filter((value) => value !== null);
	return known.length > 0 ? known.reduce((sum, value) => sum + value, 0) / known.length : null;
}

/** Compares the two halves of her recorded days, by the same test as a treatment's before and since. */
function changeInWords(diary, subject, knownDates, writeDate) {
	if (knownDates.length < 2 * DAYS_TO_COMPARE) return 'That is too few days to say whether it is changing.';
	const turn = knownDates[Math.floor(knownDates.length / 2)];
	const halves = [
		{ from: knownDates[0], to: addDays(turn, -1) },
		{ from: turn, to: knownDates.at(-1) },
	];
	const isAboutIt = ({ id, kind }) =>
		id === (subject.figure ?? subject.id) ||
		(kind === 'episodes' && subject.kind === 'symptom' && id === loggedAlsoAs(subject));
	const change = clearChanges(...halves.map((half) => figuresFor(diary, half))).find(isAboutIt);
	if (!change) return 'That has not clearly changed over this time.';
	return `It has got ${change.isEasier ? 'easier' : 'harder'}. ${beforeAndAfterInWords(change, `since ${writeDate(turn)}`)}`;
}

/**
 * One subject over a range: a `sentence`, one on its `change`, and `columns` of `{ from, to, value }` by `unit`.
 * A value is the mean of its recorded days. With no recorded day, it and both sentences are null.
 */
export function trendOf(diary, subject, range, writeDate) {
	// Her other symptoms change nothing here, and ten years of them would be slow.
	const symptomDefs = diary.symptomDefs.filter(
		(symptom) => symptom.id === subject.id || loggedAlsoAs(symptom),
	);
	const narrowed = { ...diary, symptomDefs, triggerDefs: [] };
	const days = readDays(narrowed, range);
	const values = days.map((day) => valueOn(day, subject));
	const knownDates = days.filter((day, index) => values[index] !== null).map(({ date }) => date);
	const { unit, spans } = spansOf(range);
	const valuesIn = ({ from, to }) =>
		values.slice(daysBetween(range.from, from), daysBetween(range.from, to) + 1);
	return {
		subject,
		unit,
		columns: spans.map((span) => ({ ...span, value: meanOf(valuesIn(span)) })),
		sentence: subjectInWords(figuresFor(narrowed, range), subject),
		change: knownDates.length > 0 ? changeInWords(narrowed, subject, knownDates, writeDate) : null,
	};
}
