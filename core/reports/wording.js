// A report's figures in words. A line is `{ lead, text }`, and its lead is set in bold.
import { daysBetween } from '../dates.js';
import { MEDICAL_CONTEXT, STAGES } from '../diary/vocabulary.js';
import { countsInWords } from '../patterns/sentences.js';
import { counted, listed } from '../words.js';

const STAGE_WORDS = {
	...STAGES,
	surgical: 'Menopause after surgery or treatment',
	not_sure: 'Not sure of menopause stage',
};

const oneDecimal = (value) => value.toFixed(1);

const joined = (parts, separator) => parts.filter(Boolean).join(separator);

const nameOf = ({ kind, name }) => (kind === 'episodes' ? `${name} episodes` : name);

export const stageWords = (stage) => STAGE_WORDS[stage] ?? 'Stage not recorded';

export const spanWords = ({ from, to }, writeDate) =>
	from === to ? writeDate(from) : `${writeDate(from)} to ${writeDate(to)}`;

export const attentionLine = ({ finding, date, lastDate }, writeDate) => ({
	lead: `${finding}.`,
	text: `Most recently ${spanWords({ from: date, to: lastDate }, writeDate)}.`,
});

export function treatmentLine({ name, dose, startDate, stopDate, lastChange }, writeDate) {
	const before = lastChange?.doseBefore ? ` (was: ${lastChange.doseBefore})` : '';
	const dates = [
		`Started ${writeDate(startDate)}`,
		lastChange && `dose changed ${writeDate(lastChange.date)}${before}`,
		stopDate && `stopped ${writeDate(stopDate)}`,
	];
	return { lead: `${name}:`, text: `${joined([dose?.replace(/\.$/, ''), joined(dates, ', ')], '. ')}.` };
}

export const treatmentNamesLine = (treatments) => ({
	text: `Also: ${treatments.map(({ name, stopDate }) => (stopDate ? `${name} (stopped)` : name)).join('; ')}.`,
});

export function unlistedTreatmentsLine({ all, current }, shown) {
	const stillTaken = current > shown ? `${current - shown} current` : 'none current';
	const count = shown > 0 ? `${all - shown} more` : counted(all, 'treatment');
	return { text: `No room here for ${count} (${stillTaken}). The full list is in the app.` };
}

export const contextWords = (medicalContext) =>
	`${medicalContext.map((condition) => MEDICAL_CONTEXT[condition]).join('. ') || 'None recorded'}.`;

function bleedingDaysWords({ bleedingDays, heavyDays, expectedDays, knownDays }) {
	if (knownDays === 0) return 'Bleeding was not recorded in this range.';
	if (bleedingDays === 0) return 'No bleeding logged in this range.';
	const expected = expectedDays > 0 ? `, ${expectedDays} marked as expected on hormone therapy` : '';
	return `Bleeding on ${counted(bleedingDays, 'day')}, ${heavyDays || 'none'} marked heavy${expected}.`;
}

/** Days while they are easy to picture, then whole months, then whole years. */
function timeBetween(from, to) {
	const days = daysBetween(from, to);
	if (days <= 120) return counted(days, 'day');
	const [[fromYear, fromMonth, fromDay], [year, month, day]] = [from, to].map((date) => date.split('-'));
	const months = 12 * (year - fromYear) + (month - fromMonth) - (day < fromDay ? 1 : 0);
	return months < 24 ? `${months} months` : `${Math.floor(months / 12)} years`;
}

/** Calling it a period would make bleeding after menopause sound ordinary. */
function nameOfLastBleed({ lastPeriodStart, isFromMemory, havePeriodsEnded }, attention) {
	const unexpected = attention.find(({ kind }) => kind !== 'repeated_heavy');
	if (isFromMemory) return 'period (from memory)';
	if (unexpected?.date > lastPeriodStart) return 'bleed other than spotting';
	return unexpected || havePeriodsEnded ? 'bleed' : 'period';
}

function gapsWords(lengths, areCycles) {
	const [one, many] = areCycles
		? ['Cycle length', 'Cycle lengths']
		: ['Gap between bleeds', 'Gaps between bleeds'];
	return `${lengths.length > 1 ? `${many}, oldest first` : one}: ${listed(lengths)} days.`;
}

export function bleedingLines({ bleeding, attention }, today, writeDate) {
	const { lastPeriodStart: last, havePeriodsEnded, cycleLengths } = bleeding;
	const name = nameOfLastBleed(bleeding, attention);
	const sentences = [
		havePeriodsEnded && 'No longer has periods.',
		last && `Last ${name} ${writeDate(last)}, ${timeBetween(last, today)} before this report.`,
		bleedingDaysWords(bleeding),
	];
	const lines = [{ text: joined(sentences, ' ') }];
	if (cycleLengths.length > 0) lines.push({ text: gapsWords(cycleLengths, name.startsWith('period')) });
	return lines;
}

const shareWords = ({ days, knownDays }) => `${days} of ${counted(knownDays, 'day')}`;

export function changeLine(change) {
	const { kind, before, after } = change;
	const unit = { episodes: ' logged a day', hours: ' a night' }[kind];
	const [was, is] = [before, after].map((side) => (unit ? oneDecimal(side.mean) : shareWords(side)));
	const direction = after.mean > before.mean ? 'up' : 'down';
	return { lead: `${nameOf(change)}:`, text: `${direction} from ${was} to ${is}${unit ?? ''}.` };
}

function trendDetail({ strongDays, unratedDays, meanHours, meanRating }) {
	if (strongDays === 0 && unratedDays > 0) return `${unratedDays} not rated`;
	if (strongDays !== undefined) return strongDays > 0 ? `${strongDays} moderate or severe` : 'Always mild';
	if (meanHours) return `Average sleep ${oneDecimal(meanHours)} h`;
	return meanRating ? `Average mood ${oneDecimal(meanRating)} of 5` : null;
}

/** A trend's `name`, its main `figure` and a `detail`. */
export function trendWords(trend) {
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
	return { name, figure: `${total} logged`, detail };
}

export const patternLine = (pattern) => ({ text: `${pattern.sentence}. ${countsInWords(pattern)}.` });
