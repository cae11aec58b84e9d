import { titleOf } from '../appointments/appointments.js';
import { cycleLinkSection, linksDrawn } from './sections/cycles.js';
import * as facts from './sections/facts.js';
import { attentionSection, openingSection } from './sections/opening.js';
import { hasColumns, regimensSection } from './sections/regimens.js';
import { trendsShown, weeksSection } from './sections/weeks.js';
import * as words from './wording.js';

const FOOTER =
	'Self-reported. Figures count logged days only. Evenkeel does not diagnose, treat or replace medical care.';
const CHECK_UP_FOOTER =
	'*Evenkeel’s own questions, not validated; 3 is “a lot”. PHQ-4: Kroenke, Spitzer, Williams and Löwe, 2009.';

/** A report made by 1.0.0 keeps the sections that it was made with. */
function firstEdition(report, range, most, dates) {
	const { content, concern } = report;
	return [
		attentionSection(content, dates),
		{ title: 'Main concern', lines: concern ? [{ lead: `“${concern}”` }] : [] },
		facts.treatmentsSection(content, most, dates),
		{
			title: 'Medical context',
			lines: [{ text: `${words.knownContext(content.medicalContext) || 'None recorded'}.` }],
		},
		facts.bleedingSection(report, most, dates),
		facts.changesSection(content, most, dates),
		weeksSection(content, { trends: trendsShown(content, most), range, most }, dates),
		facts.patternsSection(content, most),
		facts.questionsSection(report, most),
	];
}

function sectionsOf(report, range, most, dates) {
	const { content } = report;
	const trends = trendsShown(content, most);
	const isInColumns = hasColumns(content, most);
	const links = linksDrawn(content, most);
	return [
		attentionSection(content, dates),
		openingSection(report, most, dates),
		facts.treatmentsSection(content, most, dates, isInColumns),
		facts.bleedingSection(report, most, dates, isInColumns),
		...links.map(cycleLinkSection),
		most.health > 0 && facts.measurementsSection(content, dates),
		most.health > 0 && facts.checkUpSection(content, dates, isInColumns),
		isInColumns
			? regimensSection(content, trends, most, dates)
			: most.health > 0 && facts.comparedSection(content, most, dates),
		weeksSection(content, { trends, range, most, isWide: isInColumns }, dates),
		facts.patternsSection(content, most, links),
		facts.questionsSection(report, most),
	];
}

/** A ready report in words, from top to bottom. `most` caps each of its lists. */
export function reportPage(report, most, dates) {
	const { content, name, born } = report;
	const range = { from: report.rangeStart, to: report.rangeEnd };
	const isFirstEdition = content.version === 1;
	const hasCheckUp = most.health > 0 && [content, ...(content.columns ?? [])].some(({ checkUp }) => checkUp);
	return {
		title: 'Symptom report',
		identity: `Name ${name || '_'.repeat(28)} · Date of birth ${born || '_'.repeat(13)}`,
		facts: [
			isFirstEdition ? words.stageWords(content.stage) : titleOf(content),
			words.spanWords(range, dates.writeDate),
			`Logged ${content.checkInCount} of ${content.days} days`,
		],
		sections: (isFirstEdition ? firstEdition : sectionsOf)(report, range, most, dates)
			.filter((section) => section && (section.lines ?? section.rows).length > 0)
			.map((section) => ({ kind: 'text', ...section })),
		footer: hasCheckUp ? `${CHECK_UP_FOOTER} ${FOOTER}` : FOOTER,
	};
}
