// A report's figures in words. A line is `{ lead, text }`, and its lead is set in bold.
import { MEDICAL_CONTEXT, STAGES } from '../diary/vocabulary.js';
import { countsInWords } from '../patterns/sentences.js';
import { counted } from '../words.js';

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
	`${
		joined(
			medicalContext.map((condition) => MEDICAL_CONTEXT[condition]),
			'. ',
		) || 'None recorded'
	}.`;

const shareWords = ({ days, knownDays }) => `${days} of ${counted(knownDays, 'day')}`;

export function changeLine(change) {
	const { kind, before, after } = change;
	const unit = { episodes: ' logged a day', hours: ' a night', wakings: ' a night' }[kind];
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

export const patternLine = (pattern) => ({
	text: `${pattern.sentence}. ${pattern.detail ?? countsInWords(pattern)}.`,
});
