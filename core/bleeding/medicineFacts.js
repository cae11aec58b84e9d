// What her medicines mean for bleeding on a date. docs/bleeding.md gives the guidance.
import { addDays, addMonths } from '../dates.js';
import { isTakenOn, treatmentEvents } from '../treatments/events.js';
import { hasOestrogen, hasProgestogen, hrtOn, isHrt, progestogenCourses } from '../treatments/hormones.js';
import { medicineOf } from '../treatments/medicineOf.js';
import { scheduleOn } from '../treatments/schedules.js';

// A withdrawal bleed is due within these days of a progestogen course's last day.
const DUE = { before: 3, after: 10 };

const SETTLING_MONTHS = { start: 6, change: 3 };

// Tamoxifen's effect on the womb outlasts the last tablet.
const TAMOXIFEN_MONTHS = 12;

/** The spans in which unscheduled bleeding is common. A change soon after another opens none, so they must end. */
function settlingSpans(treatments, to) {
	const hrt = treatments.filter(isHrt);
	// A coil or a progestogen may have come years before her HRT did.
	const leading = hrt.filter((treatment) => hasOestrogen(treatment) || !hasProgestogen(treatment));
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
 * @returns {(date: string) => { hrt, isPlanKnown, isBleedDue, isSettling, isOnTamoxifen }}
 */
export function medicineFacts(treatments, range) {
	const live = treatments.filter(({ deleted }) => !deleted);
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
		return {
			hrt: hrt === 'progestogenOnly' ? null : hrt,
			isPlanKnown:
				hrt === 'continuous' || (hrt === 'sequential' && scheduled.some((each) => isScheduledBy(each, date))),
			isBleedDue: dueSpans.some(({ from, to }) => date >= from && date <= to),
			isSettling: settling.some(({ from, until }) => date >= from && date < until),
			isOnTamoxifen: tamoxifen.some((span) => isTakenOn(span, date)),
		};
	};
}
