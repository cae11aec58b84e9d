import { asTyped, isSameInEitherEnglish } from '../english.js';
import { pageHeight } from './pageHeight.js';
import { PAGE } from './paper.js';
import { reportSections } from './sections.js';

const ROOMY = { treatments: 12, doses: 12, changes: 3, symptoms: 6, patterns: 3, suggestions: 4 };

// What gives way when the page is full, in order, and down to how many. The type never shrinks.
const ECONOMIES = [
	['patterns', 2],
	['suggestions', 2],
	['doses', 6],
	['patterns', 1],
	['suggestions', 1],
	['doses', 2],
	['treatments', 6],
	['patterns', 0],
	['doses', 1],
	['changes', 1],
	['treatments', 1],
	['symptoms', 3],
	['treatments', 0],
	['symptoms', 0],
];

/** What she wrote stays as it is in any English. A question that she only picked is still ours. */
function withHerWordsMarked({ concern, questions, content, ...report }) {
	const ours = (question) =>
		content.suggestedQuestions.find((suggested) => isSameInEitherEnglish(suggested, question));
	const treatments = content.treatments.map((treatment) => ({
		...treatment,
		name: asTyped(treatment.name),
		dose: asTyped(treatment.dose),
	}));
	return {
		...report,
		concern: asTyped(concern),
		questions: questions.map((question) => ours(question) ?? asTyped(question)),
		content: { ...content, treatments },
	};
}

/**
 * A ready report as the words and strips of one page, for the PDF and the preview alike.
 * @param {(date: string) => string} writeDate Writes a YYYY-MM-DD in her locale.
 */
export function layOutReport(stored, writeDate) {
	const report = withHerWordsMarked(stored);
	const most = { ...ROOMY };
	let page = reportSections(report, most, writeDate);
	for (const [list, fewest] of ECONOMIES) {
		while (most[list] > fewest) {
			if (pageHeight(page) <= PAGE.height) return page;
			most[list] -= 1;
			page = reportSections(report, most, writeDate);
		}
	}
	return page;
}
