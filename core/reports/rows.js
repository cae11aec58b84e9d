// The rows of a report: her symptoms by id, the episode types, and the rest below.
import { foldName, loggedAlsoAs } from '../diary/symptoms.js';
import { REPORT_LIMITS } from './rules.js';

const MAIN_SYMPTOMS = 6;
const MOST_CONCERNS = 4;
const TELLING_LETTERS = 5;

const OTHER_WORDS = new Map([
	['hot-flashes', /\bfl[au]sh/],
	['night-sweats', /\bsweat|drenched/],
	['tiredness', /\b(tired|exhaust|fatigue|energy)/],
	['brain-fog', /\b(fog|memory|forget|concentrat)/],
	['anxious-feelings', /\b(anxi|panic)/],
	['joint-aches', /\b(joint|stiff|aching|aches)/],
	['headaches', /\b(headache|migraine)/],
	['mood-swings', /\b(mood|irritab|rage|angry)/],
	['palpitations', /\bpalpitat|heart (rac|pound|flutter)|racing heart/],
	['bloating', /\bbloat/],
	['tender-breasts', /\b(sore|tender|painful) breast|breasts? (pain|hurt|tender|are sore)/],
	['vaginal-dryness', /\bvagina|dryness|painful sex|sex (hurts|is painful)/],
	['low-libido', /\blibido|sex drive/],
	['bladder-trouble', /\b(bladder|urin|leak|pee\b)/],
	['itchy-skin', /\bitch/],
	['dizziness', /\bdizz|vertigo|light-?headed/],
	['roughNight', /sleep|slept|insomnia|\ba?wak(e|ing)/],
	['lowMood', /\b(mood|depress|tearful|feel(ing)? (so |very )?(low|down|flat))/],
]);

const singular = (word) => word.replace(/(.{3})e?s$/, '$1');

/** How surely a text names a row: 2 by its whole name, 1 by another word for it or a telling part, or else 0. */
function mentionOf({ id, name = '' }, text, words) {
	const has = (part) => words.some((word) => word.startsWith(singular(part)));
	const parts = foldName(name)
		.split(/[\s\p{P}]+/u)
		.filter(Boolean);
	// Some scripts put no spaces between words.
	const isWhole = /[a-z]/i.test(name) ? parts.every(has) : parts.length > 0 && text.includes(foldName(name));
	if (isWhole) return 2;
	const telling = parts.filter(({ length }) => length >= TELLING_LETTERS);
	return Number(OTHER_WORDS.get(id)?.test(text) ?? telling.some(has));
}

/** The ids of the rows that her concern names, surest first. A symptom brings its episodes with it. */
export function rowsNamedIn(concern, symptomDefs = []) {
	const text = foldName(concern ?? '');
	const words = text.split(/[\s\p{P}]+/u);
	const named = [...symptomDefs.filter(({ deleted }) => !deleted), { id: 'roughNight' }, { id: 'lowMood' }]
		.map((row) => ({ row, mention: mentionOf(row, text, words) }))
		.filter(({ mention }) => mention > 0)
		.sort((a, b) => b.mention - a.mention)
		.slice(0, MOST_CONCERNS);
	return [...new Set(named.flatMap(({ row }) => [row.id, row.name && loggedAlsoAs(row)]).filter(Boolean))];
}

const heaviestFirst = ({ symptoms }) =>
	symptoms.filter(({ days }) => days > 0).sort((a, b) => b.load - a.load);

/** Every row that her diary can fill, as `{ id, name, isUsual }`. The usual ones stand until she chooses. */
export function rowChoices({ checkUps = [], measurements = [] }, figures) {
	const others = [
		...Object.values(figures.episodes).map(
			({ id, name, total }) => total > 0 && { id, name: `${name} episodes` },
		),
		figures.roughNight,
		figures.lowMood,
		checkUps.length > 0 && { id: 'checkUp', name: 'Check-up' },
		measurements.some(({ weightKg }) => weightKg) && { id: 'weight', name: 'Weight' },
	];
	return [
		...heaviestFirst(figures).map(({ id, name }, place) => ({ id, name, isUsual: place < MAIN_SYMPTOMS })),
		...others.filter(Boolean).map(({ id, name }) => ({ id, name, isUsual: true })),
	];
}

/** The symptoms among some rows: her concern first, and then by summed severity. */
export function symptomsAmong(rows, concernIds, figures) {
	const concerns = concernIds.flatMap((id) => figures.symptoms.find((symptom) => symptom.id === id) ?? []);
	const chosen = heaviestFirst(figures).filter(({ id }) => rows.includes(id));
	return [...new Set([...concerns, ...chosen])].slice(0, REPORT_LIMITS.symptoms);
}
