// Apple Health's export.xml runs to gigabytes, nearly all of it heart rate and steps. A full XML parser would take
// every record apart in JavaScript, so this looks only at each tag's opening, and keeps the few that matter.
import { checkCount, refusal } from '../refusals.js';

const LONGEST_TAG = 1_000_000;
const MOST_NAMES = 1000;
// XML allows no "<" inside an attribute, so each one begins a tag.
const ENTRY =
	/<Record\b[^<]*?\stype="HK[A-Za-z]*?Type(?:Identifier)?(\w+)"|<(Record|Workout|ActivitySummary|ClinicalRecord|Audiogram|VisionPrescription|StateOfMind)\s/g;

export const isAppleHealth = (opening) =>
	/^\s*</.test(opening.slice(0, 2000)) && /<(?:!DOCTYPE )?HealthData\b/.test(opening.slice(0, 2000));

const ATTRIBUTES = ['value', 'startDate', 'endDate'].map((name) => new RegExp(`\\s${name}="([^"]*)"`));

/** "2026-10-05 06:30:00 +0100" as the instant, and as the time on her clock. Both are NaN for anything else. */
function timesOf(text = '') {
	const clock = `${text.slice(0, 10)}T${text.slice(11, 19)}`;
	return {
		instant: Date.parse(`${clock}${text.slice(20, 23)}:${text.slice(23)}`),
		onClock: Date.parse(`${clock}Z`),
	};
}

/**
 * Takes the export a piece at a time with `write`. `end` gives the `records` of the types that `isWanted`, as
 * `{ type, value, start, end }` in milliseconds by her clock, and a count of the `others` by type.
 */
export function scanAppleHealth(isWanted) {
	const records = [];
	const others = new Map();
	// A slice of a string keeps the whole piece in memory, so each name is kept once.
	const names = new Map();
	const once = (name) => names.get(name) ?? names.set(name, name).get(name);
	let unfinished = '';

	function keep(type, tag) {
		const [stage = '', from, to] = ATTRIBUTES.map((pattern) => pattern.exec(tag)?.[1]);
		const value = stage.replace(/Asleep\w+$/, 'Asleep');
		const [first, last] = [timesOf(from), timesOf(to ?? from)];
		const isSleep = type === 'SleepAnalysis';
		// Counted back from its end, a night keeps its length when the clocks change.
		const start = isSleep ? last.onClock - (last.instant - first.instant) : first.onClock;
		// A watch writes each stage of a night, one after another.
		const previous = records.at(-1);
		if (isSleep && previous?.value === value && previous.end === start && last.onClock >= start)
			previous.end = last.onClock;
		else checkCount(records.push({ type: once(type), value: once(value), start, end: last.onClock }));
	}

	return {
		write(piece) {
			const text = unfinished + piece;
			const lastTag = Math.max(text.lastIndexOf('<'), 0);
			ENTRY.lastIndex = 0;
			for (let match = ENTRY.exec(text); match && match.index < lastTag; match = ENTRY.exec(text)) {
				const type = match[1] ?? match[2];
				if (isWanted(type)) keep(type, text.slice(match.index, text.indexOf('<', match.index + 1)));
				else others.set(type, (others.get(type) ?? 0) + 1);
			}
			unfinished = text.slice(lastTag);
			if (unfinished.length > LONGEST_TAG || others.size + names.size > MOST_NAMES)
				throw refusal('damaged_health');
		},

		end() {
			if (!unfinished.startsWith('</HealthData>')) throw refusal('damaged_health');
			return { records, others };
		},
	};
}
