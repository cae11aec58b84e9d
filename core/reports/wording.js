// A report's figures in words. A line is `{ lead, text }`, and its lead is set in bold.
import { IMPACTS } from '../checkUps/questions.js';
import { MEDICAL_CONTEXT, STAGES } from '../diary/vocabulary.js';
import { countsInWords } from '../patterns/sentences.js';
import { capitalised, counted } from '../words.js';

const STAGE_WORDS = {
	...STAGES,
	surgical: 'Menopause after surgery or treatment',
	not_sure: 'Not sure of menopause stage',
};

export const NO_TREATMENT = 'No treatment';

export const TOO_FEW_TO_COMPARE = 'Too few check-ins to compare yet.';

const oneDecimal = (value) => value.toFixed(1);

export const joined = (parts, separator) => parts.filter(Boolean).join(separator);

export const sentences = (parts) =>
	joined(
		parts.map((part) => part && `${part}.`),
		' ',
	);

/** Up to `most` of a stored `{ count, first }` list in words, and how many more there are. */
export function someOf({ count, first }, most, inWords, separator = ', ') {
	const shown = first.slice(0, most).map((entry) => inWords(entry));
	return `${shown.join(separator)}${count > shown.length ? ` and ${count - shown.length} more` : ''}`;
}

export const nameOf = ({ kind, name }) => (kind === 'episodes' ? `${name} episodes` : name);

export const stageWords = (stage) => STAGE_WORDS[stage] ?? 'Stage not recorded';

export const spanWords = ({ from, to }, writeDate) =>
	from === to ? writeDate(from) : `${writeDate(from)} to ${writeDate(to)}`;

export const attentionLine = ({ finding, date, lastDate }, writeDate) => ({
	lead: `${finding}.`,
	text: `Most recently ${spanWords({ from: date, to: lastDate }, writeDate)}.`,
});

export function treatmentLine({ name, generic, dose, routine, startDate, stopDate, lastChange }, writeDate) {
	const before = lastChange?.doseBefore ? ` (was: ${lastChange.doseBefore})` : '';
	const dates = [
		`Started ${writeDate(startDate)}`,
		lastChange && `dose changed ${writeDate(lastChange.date)}${before}`,
		stopDate && `stopped ${writeDate(stopDate)}`,
	];
	return {
		lead: generic ? `${name} (${generic}):` : `${name}:`,
		text: `${joined([dose?.replace(/\.$/, ''), routine, joined(dates, ', ')], '. ')}.`,
	};
}

export const treatmentNamesLine = (treatments) => ({
	text: `Also: ${treatments.map(({ name, stopDate }) => (stopDate ? `${name} (stopped)` : name)).join('; ')}.`,
});

export function unlistedTreatmentsLine({ all, current }, shown) {
	const stillTaken = current > shown ? `${current - shown} current` : 'none current';
	const count = shown > 0 ? `${all - shown} more` : counted(all, 'treatment');
	return { text: `No room here for ${count} (${stillTaken}). The full list is in the app.` };
}

export const itemWords = ({ name, dose }) => joined([name, dose], ' ');

const TURNS = {
	start: (change) => `started ${itemWords(change)}`,
	stop: ({ name }) => `stopped ${name}`,
	doseChange: ({ name, dose, doseBefore }) =>
		joined([name, doseBefore && `from ${doseBefore}`, 'to', dose ?? 'a new dose'], ' '),
};

export const turnWords = (changes, most) => someOf(changes, most, (change) => TURNS[change.type](change));

function ticksWords({ name, due, taken, skipped, notRecorded, extra }) {
	if (due === 0) return `${name} ${extra} as needed`;
	const others = Object.entries({ skipped, 'not recorded': notRecorded, extra }).filter(
		([, count]) => count > 0,
	);
	return [`${name} ${taken} of ${due}`, ...others.map(([what, count]) => `${count} ${what}`)].join(', ');
}

export const dosesWords = (doses, most) => someOf(doses, most, ticksWords, '; ');

export const sideEffectWords = (sideEffects, most, writeDay) =>
	someOf(sideEffects, most, ({ name, date }) => `${name} (${writeDay(date)})`);

export const unscheduledWords = (bleeds, most, writeDay) =>
	someOf(
		bleeds,
		most,
		(bleed) => joined([spanWords(bleed, writeDay), bleed.flow && `(${bleed.flow})`], ' '),
		'; ',
	);

/** On hormones with no bleeding beyond the scheduled, "none" is worth saying. */
export const isClearOnHormones = ({ treatments, bleeding }) =>
	treatments.some(({ kind }) => kind === 'hormone') && bleeding.bleedingDays === bleeding.scheduledDays;

export function impactWords(impacts) {
	const answered = Object.entries(IMPACTS).filter(([id]) => Number.isInteger(impacts[id]));
	return capitalised(answered.map(([id, name]) => `${name.toLowerCase()} ${impacts[id]}`).join(', '));
}

export function phq4Words({ total, anxiety, depression }) {
	const pairs = joined(
		[anxiety !== null && `anxiety ${anxiety}`, depression !== null && `depression ${depression}`],
		', ',
	);
	return total === null ? pairs && `Incomplete (${pairs})` : `${total} (${pairs})`;
}

export const knownContext = (medicalContext) =>
	joined(
		medicalContext.map((condition) => MEDICAL_CONTEXT[condition]),
		'. ',
	);

export const shareWords = ({ days, knownDays, lacksNoes }) =>
	lacksNoes ? counted(days, 'day') : `${days} of ${counted(knownDays, 'day')}`;

function movementWords({ kind, before, after }) {
	const unit = { episodes: ' logged a day', hours: ' a night', wakings: ' a night' }[kind];
	const [was, is] = [before, after].map((side) => (unit ? oneDecimal(side.mean) : shareWords(side)));
	const direction = after.mean > before.mean ? 'up' : 'down';
	return `${direction} from ${was} to ${is}${unit ?? ''}`;
}

export const changeWords = (change) => `${nameOf(change)} ${movementWords(change)}`;

export const changeLine = (change) => ({ lead: `${nameOf(change)}:`, text: `${movementWords(change)}.` });

export const bothSidesLine = ({ name, before, after }) => ({
	lead: `${name}:`,
	text: `${shareWords(before)} earlier, and ${shareWords(after)} later.`,
});

export const perDay = (count, { knownDays }) => oneDecimal(count / knownDays);

/** "At night" would mislead about a woman who is asleep at ten in the morning and up at three. */
export function sleepsByDay({ from, until }) {
	const isAsleepAt = (time) => (from <= until ? time >= from && time < until : time >= from || time < until);
	return !isAsleepAt('03:00') && ['10:00', '13:00', '16:00'].some(isAsleepAt);
}

const splitWords = (awake, asleep, hours) =>
	sleepsByDay(hours) ? `${awake} while up, ${asleep} in bed` : `${awake} by day, ${asleep} at night`;

/** A day's average of hot flashes, split by her sleeping `hours`. */
export function dayAndNightWords(counts, hours) {
	const { total, atNight, untimed } = counts;
	const timed = splitWords(perDay(total - atNight - untimed, counts), perDay(atNight, counts), hours);
	return perDay(untimed, counts) > 0 ? `${timed}, ${perDay(untimed, counts)} untimed` : timed;
}

export const flowWords = ({ bleedingDays, knownDays }) => ({
	name: 'Bleeding',
	figure: shareWords({ days: bleedingDays, knownDays }),
	detail: 'Taller is heavier',
});

function trendDetail({ kind, days, strongDays, severeDays, unratedDays, meanHours, meanRating }) {
	if (kind === 'symptom' && days === 0) return null;
	if (strongDays === 0 && unratedDays > 0) return `${unratedDays} not rated`;
	if (strongDays > 0 && severeDays !== undefined)
		return joined(
			[
				strongDays > severeDays && `${strongDays - severeDays} moderate`,
				severeDays > 0 && `${severeDays} severe`,
			],
			', ',
		);
	if (strongDays !== undefined) return strongDays > 0 ? `${strongDays} moderate or severe` : 'Always mild';
	if (meanHours) return `Average sleep ${oneDecimal(meanHours)} h`;
	return meanRating ? `Average mood ${oneDecimal(meanRating)} of 5` : null;
}

/** A trend's `name`, its main `figure` and a `detail`. */
export function trendWords(trend, hours) {
	const name = nameOf(trend);
	if (trend.kind !== 'episodes')
		return {
			name,
			figure: trend.knownDays > 0 ? shareWords(trend) : 'Not recorded',
			detail: trendDetail(trend),
		};
	const { total, knownDays } = trend;
	const detail =
		total >= knownDays ? `Average ${oneDecimal(total / knownDays)} a day` : `On ${shareWords(trend)}`;
	const { atNight, untimed } = trend;
	const figure = `${total} logged`;
	if (!(untimed < total)) return { name, figure, detail };
	const byTime =
		total >= knownDays
			? dayAndNightWords(trend, hours)
			: joined(
					[splitWords(total - atNight - untimed, atNight, hours), untimed > 0 && `${untimed} untimed`],
					', ',
				);
	return { name, figure, detail: byTime };
}

export const patternLine = (pattern) => ({
	text: `${pattern.sentence}. ${pattern.detail ?? countsInWords(pattern)}.`,
});
