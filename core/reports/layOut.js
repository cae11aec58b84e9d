import { asTyped, isSameInEitherEnglish } from '../english.js';
import { reportPage } from './page.js';
import { pageHeight } from './pageHeight.js';
import { PAGE } from './paper.js';
import { REPORT_LIMITS } from './rules.js';

// `others` are the rows that are not symptoms, and `entries` the side effects, bleeds or medicines in one list.
const ROOMY = {
	treatments: 12,
	doses: 12,
	changes: 3,
	concerns: 8,
	symptoms: REPORT_LIMITS.symptoms,
	others: 4,
	wideStrips: REPORT_LIMITS.symptoms + 4,
	patterns: 3,
	suggestions: 4,
	columns: 3,
	entries: 4,
	cycleLinks: 2,
	stripSteps: 3,
	labels: 1,
	health: 1,
	bleeding: 1,
};

// What gives way when the page is full, in order, and down to how many. The type never shrinks.
const ECONOMIES = [
	['stripSteps', 2],
	['patterns', 2],
	['suggestions', 2],
	['stripSteps', 0],
	['doses', 6],
	['wideStrips', 5],
	['suggestions', 1],
	['patterns', 1],
	['cycleLinks', 1],
	['wideStrips', 3],
	['doses', 2],
	['patterns', 0],
	['changes', 1],
	['doses', 1],
	['entries', 2],
	['symptoms', 4],
	['treatments', 6],
	['wideStrips', 1],
	['entries', 1],
	['symptoms', 3],
	['treatments', 3],
	['columns', 1],
	['suggestions', 0],
	['others', 1],
	['treatments', 1],
	['labels', 0],
	['cycleLinks', 0],
	['symptoms', 0],
	['treatments', 0],
	['others', 0],
	['health', 0],
	['bleeding', 0],
	['concerns', 1],
];

const HER_FIELDS = ['name', 'dose', 'doseBefore'];
const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

/** Arabic or Hebrew is set apart, or it would draw the number that follows to its own left. */
const isolated = (text) => (RIGHT_TO_LEFT.test(text) ? `\u200e\u2068${text}\u2069` : text);

const hers = (text) => text && isolated(asTyped(text));

const withNames = (value, mark) =>
	JSON.parse(JSON.stringify(value, (key, each) => (HER_FIELDS.includes(key) ? mark(each) : each)));

/** What she wrote stays as it is in any English. A question that she only picked is still ours, as a row's name may be. */
function withHerWordsMarked({ concern, questions, content, ...report }) {
	const { trends, comparison, ...rest } = content;
	const ours = (question) =>
		content.suggestedQuestions.find((suggested) => isSameInEitherEnglish(suggested, question));
	return {
		...report,
		name: hers(report.name?.trim()),
		born: hers(report.born?.trim()),
		concern: hers(concern),
		questions: questions.map((question) => ours(question) ?? hers(question)),
		content: {
			...withNames(rest, hers),
			trends: withNames(trends, isolated),
			comparison: comparison && {
				...withNames(comparison, isolated),
				turn: withNames(comparison.turn ?? null, hers),
			},
		},
	};
}

/**
 * A ready report as the words and strips of one page, for the PDF and the preview alike.
 * @param {(date: string) => string} writeDate Writes a YYYY-MM-DD in her locale. `writeDay` leaves out the year.
 * @param {{ writeDay?: Function, name?: string, born?: string }} [options] Her name and date of birth are as she typed them.
 */
export function layOutReport(stored, writeDate, { writeDay = writeDate, name, born } = {}) {
	const report = withHerWordsMarked({ ...stored, name, born });
	const most = { ...ROOMY };
	const layOut = () => reportPage(report, most, { writeDate, writeDay });
	let page = layOut();
	for (const [list, fewest] of ECONOMIES) {
		while (most[list] > fewest) {
			if (pageHeight(page) <= PAGE.height) return page;
			most[list] -= 1;
			page = layOut();
		}
	}
	return page;
}
