import { REPORT_LIMITS } from '../reports/rules.js';

/** The questions that she has yet to ask, oldest first. They go to whichever appointment comes next. */
export const openQuestions = (savedQuestions) =>
	savedQuestions
		.filter(({ appointmentId }) => !appointmentId)
		.sort((a, b) => a.savedAt.localeCompare(b.savedAt));

/** A finding as a question that fits the page. One that is too long stands alone, for her to reword. */
export function questionAbout(sentence) {
	const hers = sentence.replaceAll(' your ', ' my ').replace(/\byou\b/gi, 'I');
	const question = `${hers}. What could help?`;
	return question.length <= REPORT_LIMITS.questionLength ? question : hers;
}
