import { PURPOSES } from '../appointments/appointments.js';
import { REPORT_LIMITS } from './rules.js';

/** What her next appointment and her saved questions bring to a new report. */
export const wishesFor = (appointment, questions) => ({
	purpose: PURPOSES[appointment?.purpose] ? appointment.purpose : null,
	concern: appointment?.concern ?? '',
	questions: questions.map(({ text }) => text),
});

/** A draft, with whatever is new in the `wishes` since it last took them in, as its `basis`. */
export function withNewWishes({ basis = wishesFor(null, []), ...draft }, wishes) {
	const newest = (field) => (wishes[field] !== basis[field] && wishes[field]) || draft[field];
	const added = wishes.questions.filter((question) => !basis.questions.includes(question));
	const isWithdrawn = (question) =>
		basis.questions.includes(question) && !wishes.questions.includes(question);
	const questions = new Set([...draft.questions.filter((question) => !isWithdrawn(question)), ...added]);
	return {
		rows: null,
		...draft,
		purpose: newest('purpose') ?? null,
		concern: newest('concern'),
		questions: [...questions].slice(0, REPORT_LIMITS.questions),
	};
}

const wishesIn = ({ days, purpose, rows, concern, questions }) =>
	JSON.stringify([days, purpose, rows, concern || null, questions]);

/** Whether a report is the one that a request asks for. An id that has been used brings back its first report. */
export const isAsRequested = (report, request) =>
	wishesIn({ ...report, days: report.content.days }) === wishesIn(request);
