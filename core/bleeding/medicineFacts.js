// What her medicines mean for bleeding on a date. docs/bleeding.md gives the guidance.
import { addDays, addMonths } from '../dates.js';
import { isTakenOn, treatmentEvents } from '../treatments/events.js';
import {
	coilDates,
	hasOestrogen,
	hasProgestogen,
	hrtOn,
	isCoil,
	isHrt,
	progestogenCourses,
} from '../treatments/hormones.js';
import { medicineOf } from '../treatments/medicineOf.js';
import { scheduleOn } from '../treatments/schedules.js';

// A withdrawal bleed is due within these days of a progestogen course's last day.
const DUE = { before: 3, after: 10 };

const LONG_AGO = '1950-01-01';

const SETTLING_MONTHS = { start: 6, change: 3 };

// Tamoxifen's effect on the womb outlasts the last tablet.
const TAMOXIFEN_MONTHS = 12;

// She might call any of these hormone therapy, and none brings a planned bleed.
const NEVER_CYCLICAL = ['oestrogen', 'vaginal', 'testosterone', 'cancerEndocrine'];

/** Outside code may leave out the start. It is then the first schedule's, or long ago. */
const withStart = (treatment) =>
	treatment.startDate ? treatment : { ...treatment, startDate: treatment.schedules?.[0]?.from ?? LONG_AGO };

/** Of the treatments begun by a date, whether there were some, and none that `couldExplain` a bleed was recent. */
function rulesOutBleed(treatments, date, couldExplain = () => true) {
	const begun = treatments.filter(({ startDate }) => startDate <= date);
	const isRecent = ({ stopDate }) => !stopDate || date <= addDays(stopDate, DUE.after);
	return begun.length > 0 && !begun.some((each) => isRecent(each) && couldExplain(each));
}

/** Whether it is, or may be, the oestrogen of her HRT. A coil or a progestogen can come years before, or outlast it. */
const isLeading = (treatment) => isHrt(treatment) && (hasOestrogen(treatment) || !hasProgestogen(treatment));

const isNeverCyclical = (treatment) => NEVER_CYCLICAL.includes(medicineOf(treatment).medicineClass);

/** Whether her only progestogen on a date was a coil that is too old to protect the womb. */
function isOnSpentCoil(treatments, date) {
	const taken = treatments.filter((each) => isTakenOn(each, date) && hasProgestogen(each));
	return (
		taken.length > 0 && taken.every((each) => isCoil(each) && coilDates(each, date).protectsUntil < date)
	);
}

/** The spans in which unscheduled bleeding is common. A change soon after another opens none, so they must end. */
function settlingSpans(treatments, to) {
	const hrt = treatments.filter(isHrt);
	const leading = hrt.filter(isLeading);
	const dates = [
		...treatmentEvents(hrt, { from: '', to }).map(({ date }) => date),
		...hrt
			.flatMap(({ schedules }) => (schedules ?? []).slice(1))
			.map(({ from }) => from)
			.filter((date) => hrtOn(hrt, date) !== hrtOn(hrt, addDays(date, -1))),
	];
	const spans = [];
	let lastChange = '';
	for (const from of [...new Set(dates)].sort()) {
		const halfYearBefore = addMonths(from, -SETTLING_MONTHS.start);
		const wasOnHrt = leading.some(
			({ startDate, stopDate }) => startDate < from && (stopDate ?? from) > halfYearBefore,
		);
		if (!wasOnHrt) spans.push({ from, until: addMonths(from, SETTLING_MONTHS.start) });
		else if (lastChange <= halfYearBefore)
			spans.push({ from, until: addMonths(from, SETTLING_MONTHS.change) });
		if (wasOnHrt) lastChange = from;
	}
	return spans;
}

/** A schedule that she added part-way says nothing of the course before it. */
function isScheduledBy(treatment, date) {
	const lookedBackTo = [treatment.startDate, addDays(date, -DUE.after)].sort()[1];
	return isTakenOn(treatment, date) && Boolean(scheduleOn(treatment, lookedBackTo));
}

/**
 * A function from a date in a range to what she was taking. `hrt` is as `hrtOn` gives it, but null for a progestogen
 * alone. `isPlanKnown` is whether her treatments say when she should bleed, and `isBleedDue` whether that is then.
 * `hasNoCyclicalHrt` is for a woman who lists hormones, none of which could then bring a planned bleed.
 * @returns {(date: string) => { hrt, isPlanKnown, isBleedDue, hasNoCyclicalHrt, isSettling, isOnTamoxifen }}
 */
export function medicineFacts(treatments, range) {
	const live = treatments.filter(({ deleted }) => !deleted).map(withStart);
	const hormones = live.filter((each) => isHrt(each) || isNeverCyclical(each));
	const oestrogens = live.filter(isLeading);
	const dueSpans = progestogenCourses(live, {
		from: addMonths(range.from, -1),
		to: addMonths(range.to, 1),
	}).map(({ to, treatment }) => ({ from: addDays(to, -DUE.before), to: addDays(to, DUE.after), treatment }));
	const scheduled = [...new Set(dueSpans.map(({ treatment }) => treatment))];
	const settling = settlingSpans(live, range.to);
	const tamoxifen = live
		.filter((treatment) => medicineOf(treatment).ingredient === 'tamoxifen')
		.map(({ startDate, stopDate }) => ({
			startDate,
			stopDate: stopDate && addMonths(stopDate, TAMOXIFEN_MONTHS),
		}));

	return (date) => {
		const hrt = hrtOn(live, date);
		// She may have stopped both hormones, and ended only the oestrogen here.
		const isStillOnHrt = !rulesOutBleed(oestrogens, date);
		return {
			hrt: hrt === 'progestogenOnly' ? null : hrt,
			isPlanKnown:
				hrt === 'continuous' ||
				(hrt === 'sequential' && isStillOnHrt && scheduled.some((each) => isScheduledBy(each, date))),
			isBleedDue: isStillOnHrt && dueSpans.some(({ from, to }) => date >= from && date <= to),
			hasNoCyclicalHrt: rulesOutBleed(hormones, date, (each) => !isNeverCyclical(each)),
			isSettling:
				settling.some(({ from, until }) => date >= from && date < until) && !isOnSpentCoil(live, date),
			isOnTamoxifen: tamoxifen.some((span) => isTakenOn(span, date)),
		};
	};
}
