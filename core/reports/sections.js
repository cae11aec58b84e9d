import { bleedingLines } from './bleeding.js';
import { REPORT_LIMITS } from './rules.js';
import { dateStrip, trendStrip } from './strips.js';
import * as words from './wording.js';

const FOOTER =
	'Self-reported. Figures count logged days only. Evenkeel does not diagnose, treat or replace medical care.';
const STRIP_KEY =
	'One bar a week: taller is more often, and pale is mild. Flat means none, and a gap means not recorded.';

const orElse = (lines, text) => (lines.length > 0 ? lines : [{ text }]);

/** The first treatments in full, the next by name alone, and a count of any others. */
function treatmentsSection({ treatments, treatmentCounts }, most, writeDate) {
	const shown = treatments.slice(0, most.treatments);
	const lines = shown.slice(0, most.doses).map((treatment) => words.treatmentLine(treatment, writeDate));
	if (shown.length > most.doses) lines.push(words.treatmentNamesLine(shown.slice(most.doses)));
	if (treatmentCounts.all > shown.length)
		lines.push(words.unlistedTreatmentsLine(treatmentCounts, shown.length));
	return { title: 'Treatments', lines: orElse(lines, 'None recorded.') };
}

function changesSection({ comparison }, most, writeDate) {
	const title = 'What has changed';
	if (!comparison) return { title, lines: [{ text: 'Too few check-ins to compare yet.' }] };
	const [earlier, later] = [comparison.earlier, comparison.later].map((span) =>
		words.spanWords(span, writeDate),
	);
	return {
		title,
		lines: orElse(comparison.changes.slice(0, most).map(words.changeLine), 'No clear change.'),
		note: `Earlier: ${earlier}. Later: ${later}.`,
	};
}

function trendsSection({ trends, symptomCount, treatmentDates }, most, range, writeDate) {
	const rows = trends
		.filter(({ kind }, index) => kind !== 'symptom' || index < most)
		.map((trend) => ({ ...words.trendWords(trend), bars: trendStrip(trend, range) }));
	if (treatmentDates.length > 0)
		rows.push({
			name: 'Treatment changes',
			detail: 'Start, stop or new dose',
			bars: dateStrip(treatmentDates, range),
		});
	const axis = [range.from, range.to].map((date) => writeDate(date));
	const title = symptomCount > most ? `Week by week (${most} of ${symptomCount} symptoms)` : 'Week by week';
	return { kind: 'trends', title, axis, rows, note: STRIP_KEY };
}

function patternsSection({ findings = [], patternWindow, ...content }, most) {
	const patterns = [...findings, ...content.patterns];
	const cycles = findings.some(({ kind }) => kind === 'cycle') ? ', and 12 months for cycles' : '';
	const title = 'Steady patterns';
	if (patterns.length === 0)
		return { title, lines: [{ text: `None found in the last ${patternWindow} days.` }] };
	return {
		title,
		lines: patterns.slice(0, most).map(words.patternLine),
		note: `From the last ${patternWindow} days${cycles}. A pattern does not show a cause.`,
	};
}

function questionsSection({ questions, content }, most) {
	const suggested = content.suggestedQuestions
		.filter((question) => !questions.includes(question))
		.slice(0, most);
	const lines = [...questions.map((lead) => ({ lead })), ...suggested.map((text) => ({ text }))];
	return {
		kind: 'questions',
		title: 'Questions worth asking',
		lines: lines.slice(0, REPORT_LIMITS.questions),
	};
}

/** A ready report in words, from top to bottom. `most` caps each of its lists. */
export function reportSections(report, most, writeDate) {
	const { content, concern } = report;
	const range = { from: report.rangeStart, to: report.rangeEnd };
	const attention = content.attention.map((finding) => words.attentionLine(finding, writeDate));
	const sections = [
		{ kind: 'attention', title: 'Needs attention', lines: attention },
		{ title: 'Main concern', lines: concern ? [{ lead: `“${concern}”` }] : [] },
		treatmentsSection(content, most, writeDate),
		{ title: 'Medical context', lines: [{ text: words.contextWords(content.medicalContext) }] },
		{ title: 'Bleeding', lines: bleedingLines(content, range.to, writeDate) },
		changesSection(content, most.changes, writeDate),
		trendsSection(content, most.symptoms, range, writeDate),
		patternsSection(content, most.patterns),
		questionsSection(report, most.suggestions),
	];
	return {
		title: 'Symptom report',
		facts: [
			words.stageWords(content.stage),
			words.spanWords(range, writeDate),
			`Logged ${content.checkInCount} of ${content.days} days`,
		],
		sections: sections
			.filter(({ lines, rows }) => (lines ?? rows).length > 0)
			.map((section) => ({ kind: 'text', ...section })),
		footer: FOOTER,
	};
}
