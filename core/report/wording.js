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

export function unlistedTreatments({ all, current }, shown) {
	if (all <= shown) return null;
	const stillTaken = current > shown ? `${current - shown} current` : 'all stopped';
	return `No room here for ${all - shown} more (${stillTaken}). Please ask to see them in the app.`;
}

export const contextWords = (medicalContext) =>
	`${medicalContext.map((condition) => MEDICAL_CONTEXT[condition]).join('. ') || 'None recorded'}.`;

function bleedingDaysWords({ bleedingDays, heavyDays, knownDays }) {
	if (knownDays === 0) return 'Not recorded in this range.';
	if (bleedingDays === 0) return 'None logged in this range.';
	return `Bleeding on ${counted(bleedingDays, 'day')}, ${heavyDays || 'none'} marked heavy.`;
}

export function bleedingLines(bleeding, today, writeDate) {
	const { lastPeriodStart: last, cycleLengths } = bleeding;
	const lastPeriod =
		last && `Last period ${writeDate(last)}, ${counted(daysBetween(last, today), 'day')} before this report.`;
	const lines = [{ text: joined([lastPeriod, bleedingDaysWords(bleeding)], ' ') }];
	if (cycleLengths.length > 0)
		lines.push({ text: `Cycle lengths, oldest first: ${listed(cycleLengths)} days.` });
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

function trendDetail({ strongDays, meanHours, meanRating }) {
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
