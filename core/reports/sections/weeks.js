import { PAGE } from '../paper.js';
import { dateStrip, flowStrip, placeOf, rulesAt, trendStrip } from '../strips.js';
import { countLines } from '../textLines.js';
import * as words from '../wording.js';

const TWO_TONE_KEY =
	'One bar a week: taller is more often, and pale is mild. Flat means none, and a gap means not recorded.';
const KEY = 'Taller is more often. Pale is mild, grey moderate and black severe. A gap is not recorded.';

/** The trends that there is room for. Her concern outlasts the rest. */
export function trendsShown({ trends }, most) {
	const concerns = trends.filter(({ isConcern }) => isConcern).slice(0, most.concerns);
	const symptoms = trends.filter(({ kind }) => kind === 'symptom').slice(0, most.symptoms);
	const others = trends.filter(({ kind }) => kind !== 'symptom').slice(0, most.others);
	return trends.filter((trend) => [concerns, symptoms, others].some((list) => list.includes(trend)));
}

/** A label over each regimen's stretch of the strips: its letter, and its name where that fits. */
function regimenLabels(regimens, range, stripWidth) {
	const places = regimens.map(({ from }) => (from > range.from ? placeOf(from, range) : 0));
	const labels = regimens.map(({ letter, item }, index) => {
		const share = (places[index + 1] ?? 1) - places[index];
		const ems = (share * stripWidth) / PAGE.type - regimens.length / 2;
		const names = item ? [words.itemWords(item), item.dose ?? item.name] : [words.NO_TREATMENT];
		const fitting = names.map((name) => `${letter}: ${name}`).find((lead) => countLines({ lead }, ems) === 1);
		return { share, letter, text: fitting ?? letter };
	});
	return places[0] > 0 ? [{ share: places[0], letter: '', text: '' }, ...labels] : labels;
}

function keyOf(content, { trends, range, most, lettered }, writeDay) {
	if (content.version === 1) return TWO_TONE_KEY;
	const { from, until } = content.sleepingHours;
	const changes = content.regimens
		.filter((regimen) => regimen.from > range.from && !lettered.includes(regimen.letter))
		.map(
			(regimen) =>
				`${regimen.letter}, ${writeDay(regimen.from)}: ${words.turnWords(regimen.changes, most.entries)}.`,
		);
	const night =
		trends.some(({ nightWeeks }) => nightWeeks) &&
		`In episodes, black is ${words.sleepsByDay({ from, until }) ? 'her time in bed' : 'night'}, ${from} to ${until}.`;
	return words.joined([KEY, night, ...(most.labels > 0 ? changes : [])], ' ');
}

/** The strips. Beside a table of regimens, which has the figures, they are `isWide` and stand alone. */
export function weeksSection(content, { trends, range, most, isWide }, { writeDate, writeDay }) {
	const { symptomCount, treatmentDates, flows = [], regimens = [] } = content;
	const changes = regimens.filter(({ from }) => from > range.from).map(({ from }) => placeOf(from, range));
	const drawn = isWide
		? [...trends].sort((a, b) => b.isConcern - a.isConcern).slice(0, most.wideStrips)
		: trends;
	const rows = trends
		.filter((trend) => drawn.includes(trend))
		.map((trend) => ({ ...words.trendWords(trend, content.sleepingHours), bars: trendStrip(trend, range) }));
	if (flows.some(Boolean) && most.bleeding > 0)
		rows.push({ ...words.flowWords(content.bleeding), bars: flowStrip(flows) });
	if (content.version === 1 && treatmentDates.length > 0)
		rows.push({
			name: 'Treatment changes',
			detail: 'Start, stop or new dose',
			bars: dateStrip(treatmentDates, range),
		});

	const isLabelled = changes.length > 0 && most.labels > 0;
	const stripWidth = isWide ? PAGE.width - PAGE.rowNameColumn : PAGE.stripColumn;
	const lettered = isWide ? content.columns.slice(-most.columns).map(({ letter }) => letter) : [];
	const shown = trends.filter(({ kind, days }) => kind === 'symptom' && days > 0).length;
	return {
		kind: 'trends',
		title: symptomCount > shown ? `Week by week (${shown} of ${symptomCount} symptoms)` : 'Week by week',
		isWide,
		stripHeight: PAGE.strip + most.stripSteps * PAGE.stripStep,
		axis: [range.from, range.to].map((date) => writeDate(date)),
		labels: isLabelled ? regimenLabels(regimens, range, stripWidth) : null,
		rows: rows.map((row) => ({ ...row, bars: [...row.bars, ...(isLabelled ? rulesAt(changes) : [])] })),
		note: keyOf(content, { trends: drawn, range, most, lettered }, writeDay),
	};
}
