import { addDays, daysBetween } from '../dates.js';
import { readDays } from '../diary/days.js';
import { loggedAlsoAs } from '../diary/symptoms.js';
import { meanOf } from '../numbers.js';
import { clearChanges, DAYS_TO_COMPARE, unsureChanges } from '../patterns/changes.js';
import { figuresFor } from '../patterns/figures.js';
import { beforeAndAfterInWords } from '../treatments/sentences.js';
import { spansOf } from './spans.js';
import { subjectInWords, valueOn } from './subjects.js';

// How many recorded days ago a late turn may be. The sharpest of so many needs far more proof.
const LATELY = { fewestDays: 21, mostDays: 180, caution: 30 };

function meanOfKnown(values) {
	const known = values.filter((value) => value !== null);
	return known.length > 0 ? meanOf(known) : null;
}

/** An `earlier` range against her days since a `turn`, by the test of a treatment's before and since. */
function changeSince(turn, earlier, { diary, subject, knownDates }, findChanges) {
	const sides = [earlier, { from: turn, to: knownDates.at(-1) }];
	const isAboutIt = ({ id, kind }) =>
		id === (subject.figure ?? subject.id) ||
		(kind === 'episodes' && subject.kind === 'symptom' && id === loggedAlsoAs(subject));
	const change = findChanges(...sides.map((side) => figuresFor(diary, side))).find(isAboutIt);
	return change && { ...change, turn };
}

/** Her last `length` recorded days against as many before them. */
function changeOver(length, record, caution) {
	const { knownDates } = record;
	const turn = knownDates.at(-length);
	const earlier = { from: knownDates.at(-2 * length) ?? knownDates[0], to: addDays(turn, -1) };
	return changeSince(turn, earlier, record, (...sides) => clearChanges(...sides, { caution }));
}

/** A slow slide looks like a long spell to the test. Her first and last thirds show it, as they do in a report. */
function unsureChange(record) {
	const { knownDates } = record;
	const third = Math.floor(knownDates.length / 3);
	const earlier = { from: knownDates[0], to: knownDates[third - 1] };
	return changeSince(knownDates.at(-third), earlier, record, unsureChanges);
}

/** The later of the sharpest rise and the sharpest fall, if it is clear. */
function latestChange(record) {
	const { known } = record;
	const turns = [];
	for (let days = LATELY.fewestDays; days < Math.min(LATELY.mostDays, known.length / 2); days++) {
		const rise = meanOfKnown(known.slice(-days)) - meanOfKnown(known.slice(-2 * days, -days));
		turns.push({ days, weight: rise * Math.sqrt(days) });
	}
	return turns
		.sort((a, b) => a.weight - b.weight)
		.filter((turn, index) => index === 0 || index === turns.length - 1)
		.sort((a, b) => a.days - b.days)
		.map(({ days }) => changeOver(days, record, LATELY.caution))
		.find(Boolean);
}

/** The two halves alone would call a spell that has ended "harder", so a later turn the other way is told instead. */
function changeInWords(record, writeDate) {
	const { length } = record.knownDates;
	if (length < 2 * DAYS_TO_COMPARE) return 'That is too few days to say whether it is changing.';
	const overall = changeOver(Math.ceil(length / 2), record, 1);
	const lately = latestChange(record);
	const change = lately && lately.isEasier !== overall?.isEasier ? lately : overall;
	if (!change) {
		const unsure = unsureChange(record);
		return unsure
			? `${beforeAndAfterInWords(unsure, 'lately')} This could be a passing spell.`
			: 'That has not clearly changed over this time.';
	}
	const verdict = `${change === overall ? 'It' : 'Lately it'} has got ${change.isEasier ? 'easier' : 'harder'}.`;
	return `${verdict} ${beforeAndAfterInWords(change, `since ${writeDate(change.turn)}`)}`;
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
	const known = values.filter((value) => value !== null);
	const knownDates = days.filter((day, index) => values[index] !== null).map(({ date }) => date);
	const { unit, spans } = spansOf(range);
	const valuesIn = ({ from, to }) =>
		values.slice(daysBetween(range.from, from), daysBetween(range.from, to) + 1);
	return {
		subject,
		unit,
		columns: spans.map((span) => ({ ...span, value: meanOfKnown(valuesIn(span)) })),
		sentence: subjectInWords(figuresFor(narrowed, range), subject),
		change:
			knownDates.length > 0
				? changeInWords({ diary: narrowed, subject, known, knownDates }, writeDate)
				: null,
	};
}
