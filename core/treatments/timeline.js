import { addDays, daysBetween, rangeEnding } from '../dates.js';
import { figuresFor } from '../patterns/figures.js';
import { doseChangesOf, doseOn } from './events.js';
import { medicineOf } from './medicineOf.js';
import { courseOn, dosesDue, scheduleOn, stretchesOf } from './schedules.js';
import { FORMS, MEDICINE_CLASSES } from './vocabulary.js';

const COLUMNS = 12;
const COLUMNS_BEFORE = 2;
const SPANS = { 7: 'by week', 14: 'by two weeks', 28: 'by four weeks' };
const MOST_SYMPTOMS = 2;

/** Twelve weeks up to today, or longer where that brings the days before a change into view. */
export function timelineRange(changedOn, today) {
	const fits = (days) => daysBetween(changedOn, today) < days * (COLUMNS - COLUMNS_BEFORE);
	return rangeEnding(today, COLUMNS * (Object.keys(SPANS).map(Number).find(fits) ?? 7));
}

function courseBands(treatment, range) {
	const bands = [];
	for (const { date } of dosesDue(treatment, range)) {
		if (bands.at(-1)?.to >= addDays(date, -1)) bands.at(-1).to = date;
		else bands.push({ from: date, to: date });
	}
	return bands;
}

function doseBands(treatment, range, isShared) {
	const { startDate, stopDate, name } = treatment;
	const starts = [...new Set([startDate, ...doseChangesOf(treatment).map(({ date }) => date)])];
	const form = FORMS[medicineOf(treatment).form]?.label;
	return starts.map((from, index) => {
		const to = starts[index + 1] ? addDays(starts[index + 1], -1) : (stopDate ?? range.to);
		const dose = doseOn(treatment, from);
		const label = isShared ? [form ?? name, dose?.match(/^[\d.,]+/)?.[0]].filter(Boolean).join(' ') : dose;
		return { from, to, label: label ?? undefined, emphasis: to >= range.to ? 'strong' : 'soft' };
	});
}

function goesOnAndOff(treatment, range) {
	const isCourse = ({ date }) => {
		const course = courseOn(scheduleOn(treatment, date), date);
		return course && course.from < course.to;
	};
	const [first] = stretchesOf(treatment, range);
	const isScheduledThroughout = first?.from <= [treatment.startDate, range.from].sort()[1];
	return isScheduledThroughout && dosesDue(treatment, range).some(isCourse);
}

/** A row of `bands` for each treatment in a range. One that took over from another of its class shares its row. */
export function treatmentRows(treatments, range) {
	const lanes = [];
	const shown = treatments
		.filter(({ startDate, stopDate }) => startDate <= range.to && (!stopDate || stopDate >= range.from))
		.sort((a, b) => a.startDate.localeCompare(b.startDate));
	for (const treatment of shown) {
		const { medicineClass } = medicineOf(treatment);
		const follows = (last) =>
			medicineClass &&
			medicineOf(last).medicineClass === medicineClass &&
			last.stopDate <= treatment.startDate;
		const lane = lanes.find((each) => each.at(-1).stopDate && follows(each.at(-1)));
		if (lane) lane.push(treatment);
		else lanes.push([treatment]);
	}
	return lanes.map((lane) => ({
		label: lane.length > 1 ? MEDICINE_CLASSES[medicineOf(lane[0]).medicineClass] : lane[0].name,
		bands: lane.flatMap((treatment) =>
			goesOnAndOff(treatment, range)
				? courseBands(treatment, range)
				: doseBands(treatment, range, lane.length > 1),
		),
	}));
}

/** What she felt most in a range, each with twelve `columns` of `{ from, to, value }`. Null is not recorded. */
export function symptomRows(diary, range) {
	const days = (daysBetween(range.from, range.to) + 1) / COLUMNS;
	const spans = Array.from({ length: COLUMNS }, (_, index) =>
		rangeEnding(addDays(range.from, days * (index + 1) - 1), days),
	);
	const figures = spans.map((span) => figuresFor(diary, span));
	const row = (name, label, valueOf, rest) => ({
		name,
		label: `${label}, ${SPANS[days]}`,
		columns: spans.map((span, index) => ({ ...span, value: valueOf(figures[index]) ?? null })),
		...rest,
	});
	const strengthOf = (id) => (each) => {
		const symptom = each.symptoms.find((known) => known.id === id);
		return symptom && !symptom.lacksNoes ? symptom.load / symptom.knownDays : undefined;
	};
	const known = ({ columns }) => columns.filter(({ value }) => value !== null).length;

	const tapped = row('Hot flashes', 'Hot flashes a day', ({ episodes }) => episodes.hot_flash.mean, {
		id: 'hot_flash',
		isCount: true,
	});
	const nights = row('Sleep', 'Rough nights in 7', ({ roughNight: { mean } }) => mean && mean * 7, {
		id: 'roughNight',
		isCount: true,
		max: 7,
	});
	// Her ratings say more than a few weeks of taps.
	const isTapping = 2 * known(tapped) > known(nights);
	const symptoms = figuresFor(diary, range)
		.symptoms.filter(({ loggedAlsoAs }) => !isTapping || loggedAlsoAs !== 'hot_flash')
		.sort((a, b) => b.load - a.load)
		.map(({ id, name }) => row(name, `${name}, how strong`, strengthOf(id), { id, max: 3 }));
	return [...[...(isTapping ? [tapped] : []), ...symptoms].slice(0, MOST_SYMPTOMS), nights].filter(
		({ columns }) => columns.some(({ value }) => value > 0),
	);
}
