import * as words from '../wording.js';

const NOTE =
	'Symptoms are in days, of those logged in each regimen’s last six weeks. An unticked dose may have been taken.';

/** In a narrow column, a line must not break between a name and its count. */
const withFiguresWhole = (text) => text.replace(/ (?=(of )?\d)/g, '\u00a0');

/** The note under the table says it once for all. */
const withoutUnrecorded = ({ count, first }) => ({
	count,
	first: first.map((totals) => ({ ...totals, notRecorded: 0 })),
});

function countsCell({ kind }, counts, hours) {
	if (!counts?.knownDays) return { text: 'Not recorded' };
	const { days, knownDays, strongDays, severeDays } = counts;
	if (kind === 'episodes')
		return counts.atNight === undefined || counts.untimed === counts.total
			? { lead: `${words.perDay(counts.total, counts)} a day` }
			: { lead: words.dayAndNightWords(counts, hours) };
	const levels = [
		strongDays > severeDays && `${strongDays - severeDays} mod.`,
		severeDays > 0 && `${severeDays} severe`,
	];
	const isMild = days > 0 && strongDays === 0 && counts.unratedDays === 0;
	const text = isMild ? 'all mild' : words.joined(levels, ', ');
	const figure = counts.lacksNoes ? words.shareWords(counts) : `${days} of ${knownDays}`;
	return { lead: `${figure}${text ? ':' : ''}`, text };
}

/** Whether the page sets her regimens side by side. */
export const hasColumns = ({ purpose, columns }, most) =>
	purpose === 'review' && columns.length > 1 && most.columns > 1;

/** A column for each regimen, with the same `trends` as the strips. */
export function regimensSection(content, trends, most, { writeDay }) {
	const columns = content.columns.slice(-most.columns);
	const row = (name, wordsOf, otherwise) => {
		const texts = columns.map(wordsOf);
		const cells = texts.map((text) => ({ text: withFiguresWhole(text || otherwise || 'Not recorded') }));
		return (otherwise || texts.some(Boolean)) && { name, cells };
	};
	const rows = [
		...trends.map((trend) => ({
			name: words.nameOf(trend),
			cells: columns.map(({ counts }) =>
				countsCell(trend, counts[content.trends.indexOf(trend)], content.sleepingHours),
			),
		})),
		row('Effect on life, 0 to 3*', ({ checkUp }) => checkUp && words.impactWords(checkUp.impacts)),
		row('PHQ-4, 0 to 12', ({ checkUp }) => checkUp && words.phq4Words(checkUp.phq4)),
		row('Doses taken', ({ doses }) => words.dosesWords(withoutUnrecorded(doses), most.entries)),
		row(
			'Side effects',
			({ sideEffects }) => words.sideEffectWords(sideEffects, most.entries, writeDay),
			'None noted',
		),
		row(
			'Unscheduled bleeding',
			({ unscheduled }) => words.unscheduledWords(unscheduled, most.entries, writeDay),
			(columns.some(({ unscheduled }) => unscheduled.count > 0) || words.isClearOnHormones(content)) &&
				'None logged',
		),
	];
	return {
		kind: 'regimens',
		title: 'By regimen',
		heads: columns.map(({ letter, items, ...span }) => ({
			letter,
			lead: `${letter}: ${words.someOf(items, most.entries, words.itemWords, ' + ') || words.NO_TREATMENT}`,
			dates: words.spanWords(span, writeDay),
		})),
		rows: rows.filter(Boolean),
		note: NOTE,
	};
}
