// The sections that are only words.
import { INTIMATE_SYMPTOMS } from '../../checkUps/questions.js';
import { pressureInWords, weightInWords } from '../../measurements/measurements.js';
import { bleedingLines } from '../bleeding.js';
import { REPORT_LIMITS } from '../rules.js';
import * as words from '../wording.js';
import { cycleLines } from './cycles.js';

const orElse = (lines, text) => (lines.length > 0 ? lines : [{ text }]);

const labelled = (entries) =>
	Object.entries(entries).flatMap(([label, text]) => (text ? { lead: `${label}:`, text: `${text}.` } : []));

/** The first treatments in full, the next by name alone, and a count of any others. */
export function treatmentsSection(content, most, { writeDate, writeDay }, isInColumns) {
	const { treatments, treatmentCounts, doses, sideEffects } = content;
	const shown = treatments.slice(0, most.treatments);
	const lines = shown.slice(0, most.doses).map((treatment) => words.treatmentLine(treatment, writeDate));
	if (shown.length > most.doses) lines.push(words.treatmentNamesLine(shown.slice(most.doses)));
	if (treatmentCounts.all > shown.length)
		lines.push(words.unlistedTreatmentsLine(treatmentCounts, shown.length));
	if (doses && shown.length > 0 && !isInColumns)
		lines.push(
			...labelled({
				'Doses ticked as taken': words.dosesWords(doses, most.entries),
				'Side effects': words.sideEffectWords(sideEffects, most.entries, writeDay),
			}),
		);
	return { title: 'Treatments', lines: orElse(lines, 'None recorded.') };
}

export function bleedingSection({ content, rangeEnd }, most, { writeDate, writeDay }, isInColumns) {
	const showsYear =
		content.purpose === 'first' && content.cycles.lengths.length >= content.bleeding.cycleLengths.length;
	const cycles = showsYear ? cycleLines(content) : [];
	const bleeding = cycles.length > 0 ? { ...content.bleeding, cycleLengths: [] } : content.bleeding;
	const byDate =
		!isInColumns &&
		content.unscheduled &&
		words.unscheduledWords(content.unscheduled, most.entries, writeDay);
	const lines = [
		...bleedingLines({ ...content, bleeding }, rangeEnd, writeDate),
		...cycles,
		...labelled({ Unscheduled: byDate }),
	];
	return { title: 'Bleeding', lines: most.bleeding > 0 ? lines : [] };
}

function readingsWords(name, [latest, earliest], inWords, writeDay) {
	const dated = (reading) => `${inWords(reading)} on ${writeDay(reading.date)}`;
	return latest && `${name} ${dated(latest)}${earliest ? ` (${dated(earliest)})` : ''}`;
}

export function measurementsSection({ pressures, weights }, { writeDay }) {
	const text = words.sentences([
		readingsWords('BP', pressures, pressureInWords, writeDay),
		readingsWords('Weight', weights, weightInWords, writeDay),
	]);
	return { title: 'Measurements', lines: text ? [{ text }] : [] };
}

/** Her latest check-up. Where a column has its scores, only the rest is left to say. */
export function checkUpSection({ checkUp, columns }, { writeDay }, isInColumns) {
	if (!checkUp) return null;
	const { date, impacts, intimate, phq4 } = checkUp;
	const isScored = isInColumns && columns.slice(-2).some((column) => column.checkUp?.date === date);
	const lines = labelled({
		'Effect on life, 0 to 3*': !isScored && words.impactWords(impacts),
		'PHQ-4, 0 to 12': !isScored && words.phq4Words(phq4),
		'Intimate symptoms': words.joined(
			intimate.map((id) => INTIMATE_SYMPTOMS[id]?.toLowerCase()),
			', ',
		),
	});
	const dated = (line, index) =>
		index === 0 ? { ...line, text: `${line.text} Answered ${writeDay(date)}.` } : line;
	return { title: 'Check-up', lines: lines.map(dated) };
}

const comparedWords = ({ earlier, later }, writeDate) =>
	`Earlier: ${words.spanWords(earlier, writeDate)}. Later: ${words.spanWords(later, writeDate)}.`;

export function changesSection({ comparison }, most, { writeDate }) {
	const title = 'What has changed';
	if (!comparison) return { title, lines: [{ text: words.TOO_FEW_TO_COMPARE }] };
	return {
		title,
		lines: orElse(comparison.changes.slice(0, most.changes).map(words.changeLine), 'No clear change.'),
		note: comparedWords(comparison, writeDate),
	};
}

/** The changes after the one that opens the page, and which days were compared. */
export const comparedSection = ({ comparison }, most, { writeDate }) =>
	comparison && {
		title: 'Compared',
		lines: [
			{ text: comparedWords(comparison, writeDate) },
			...comparison.changes.slice(1, most.changes).map(words.changeLine),
			...(comparison.concerns ?? []).slice(0, most.changes - 1).map(words.bothSidesLine),
		],
	};

export function patternsSection({ findings = [], patternWindow, ...content }, most, drawn = []) {
	const patterns = [...findings.filter((finding) => !drawn.includes(finding)), ...content.patterns];
	const shown = patterns.slice(0, most.patterns);
	const cycles = shown.some(({ kind }) => kind === 'cycle') ? ', and 12 months for cycles' : '';
	const title = 'Steady patterns';
	if (patterns.length + drawn.length === 0 && (most.patterns > 0 || content.version === 1))
		return { title, lines: [{ text: `None found in the last ${patternWindow} days.` }] };
	return {
		title,
		lines: shown.map(words.patternLine),
		note: `From the last ${patternWindow} days${cycles}. A pattern does not show a cause.`,
	};
}

export function questionsSection({ questions, content }, most) {
	const suggested = content.suggestedQuestions
		.filter((question) => !questions.includes(question))
		.slice(0, most.suggestions);
	const lines = [...questions.map((lead) => ({ lead })), ...suggested.map((text) => ({ text }))];
	return {
		kind: 'questions',
		title: 'Questions worth asking',
		lines: lines.slice(0, REPORT_LIMITS.questions),
	};
}
