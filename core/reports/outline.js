import { capitalised, counted, listed } from '../words.js';
import { nameOf } from './wording.js';

/** What a laid-out `page` of a report `holds`, in a few lines for her, and the rows that it has `noRoomFor`. */
export function outlineOf({ content, questions }, page) {
	const sectionOf = (name) => page.sections.find(({ kind, title }) => kind === name || title === name);
	const rows = ['regimens', 'trends'].flatMap((kind) => sectionOf(kind)?.rows ?? []);
	const names = content.trends.map(nameOf);
	const isShown = (name) => rows.some((row) => row.name.replace(/\p{Cf}/gu, '') === name);
	const patternCount = content.patterns.length + content.findings.length;
	const extras = [
		content.treatmentCounts.all > 0 && counted(content.treatmentCounts.all, 'treatment'),
		content.bleeding.lastPeriodStart && (content.cycles.lengths.length > 0 ? 'your cycles' : 'your bleeding'),
		content.checkUp && 'your check-up',
		sectionOf('Measurements') && 'your measurements',
		patternCount > 0 && (sectionOf('Steady patterns') || sectionOf('cycleLink')) && 'steady patterns',
		questions.length > 0 ? `${counted(questions.length, 'question')} of yours` : 'questions to ask',
	];
	const holds = [
		sectionOf('attention') &&
			`${counted(sectionOf('attention').lines.length, 'thing')} for a doctor to see first`,
		content.comparison && `What has changed, from your ${counted(content.checkInCount, 'check-in')}`,
		sectionOf('regimens') &&
			`Your treatment side by side, across ${counted(sectionOf('regimens').heads.length - 1, 'change')}`,
		names.some(isShown) && `Over ${content.days} days: ${names.filter(isShown).join(', ')}`,
		capitalised(listed(extras.filter(Boolean))),
	];
	return { holds: holds.filter(Boolean), noRoomFor: names.filter((name) => !isShown(name)) };
}
