import { LIMITS } from '../limits.js';
import { isSameInEitherEnglish } from '../english.js';
import fnv1a from '@sindresorhus/fnv1a';

/** Offered in onboarding. `episodeType` names the episode that is the same thing, logged another way. */
export const DEFAULT_SYMPTOMS = [
	{ id: 'hot-flashes', name: 'Hot flashes', suggested: true, episodeType: 'hot_flash' },
	{ id: 'night-sweats', name: 'Night sweats', suggested: true },
	{ id: 'tiredness', name: 'Tiredness', suggested: true },
	{ id: 'brain-fog', name: 'Brain fog', suggested: true },
	{ id: 'anxious-feelings', name: 'Anxiety', suggested: true, episodeType: 'anxiety' },
	{ id: 'joint-aches', name: 'Joint aches', suggested: true },
	{ id: 'headaches', name: 'Headaches' },
	{ id: 'mood-swings', name: 'Mood swings' },
	{ id: 'palpitations', name: 'Palpitations' },
	{ id: 'bloating', name: 'Bloating' },
	{ id: 'tender-breasts', name: 'Tender breasts' },
	{ id: 'vaginal-dryness', name: 'Vaginal dryness' },
	{ id: 'low-libido', name: 'Low libido' },
	{ id: 'bladder-trouble', name: 'Bladder trouble' },
	{ id: 'itchy-skin', name: 'Itchy skin' },
	{ id: 'dizziness', name: 'Dizziness' },
];

/** The days over which a symptom counts as one of her usual ones. */
export const USUAL_DAYS = 28;

export const tidyName = (name) => name.normalize('NFC').trim().replace(/\s+/g, ' ');

/** The form in which two spellings of one symptom's name are equal. Turkish has a dotted İ and a dotless ı. */
export const foldName = (name) =>
	tidyName(name)
		.toLowerCase()
		.replace(/i\u0307|ı/g, 'i');

const hasId = (records, id) => records.some((record) => record.id === id);

/** A new id that follows from a name. One of `records` that she has renamed keeps the id of its first name. */
export function idForName(prefix, name, records) {
	let id = `${prefix}-${fnv1a(foldName(name), { size: 64 }).toString(36)}`;
	while (hasId(records, id)) id += '-';
	return id;
}

/**
 * The definition for a name: the one she has, else a default, else a new custom one.
 * Ids follow from names, so that two phones or an import never make a duplicate.
 */
export function symptomNamed(name, symptomDefs = []) {
	const folded = foldName(name);
	// She may know "Hot flashes" only as "Hot flushes".
	const hasThatName = (symptom) => isSameInEitherEnglish(foldName(symptom.name), folded);
	const hers =
		symptomDefs.find((symptom) => foldName(symptom.name) === folded) ?? symptomDefs.find(hasThatName);
	if (hers) return hers;

	const order = DEFAULT_SYMPTOMS.findIndex(hasThatName);
	if (order >= 0 && !hasId(symptomDefs, DEFAULT_SYMPTOMS[order].id)) {
		return {
			id: DEFAULT_SYMPTOMS[order].id,
			name: DEFAULT_SYMPTOMS[order].name,
			isCustom: false,
			active: true,
			order,
		};
	}
	const id = idForName('custom', name, symptomDefs);
	return { id, name: tidyName(name), isCustom: true, active: true, order: 100 + symptomDefs.length };
}

/** Why she cannot add a symptom by this name, or null when she can. */
export function symptomRefusal(name, symptomDefs) {
	const isNew = !symptomDefs.includes(symptomNamed(name, symptomDefs));
	return isNew && symptomDefs.length >= LIMITS.symptomsPerDay
		? `You can have up to ${LIMITS.symptomsPerDay} symptoms. Remove one to add another.`
		: null;
}

const OTHER_NAMES = {
	hot_flash: ['hot flash', 'hot flashes', 'hot flush', 'hot flushes'],
	anxiety: ['anxiety', 'anxious', 'anxious feelings', 'feeling anxious'],
	roughNight: [
		'rough night',
		'rough nights',
		'poor sleep',
		'bad sleep',
		'trouble sleeping',
		'sleep problems',
		'insomnia',
	],
	lowMood: ['low mood', 'feeling low'],
	period: ['period', 'periods', 'bleeding', 'spotting'],
};

const ITEMS_BY_NAME = new Map(
	Object.entries(OTHER_NAMES).flatMap(([item, names]) => names.map((name) => [name, item])),
);
const EPISODE_TYPES_BY_ID = new Map(DEFAULT_SYMPTOMS.map(({ id, episodeType }) => [id, episodeType]));

/** The id of the episode type, rating or flag that is the same thing as a symptom, if there is one. */
export const loggedAlsoAs = ({ id, name }) =>
	EPISODE_TYPES_BY_ID.get(id) ?? ITEMS_BY_NAME.get(name.toLowerCase());

export const byOrder = (a, b) => a.order - b.order || (a.id < b.id ? -1 : 1);

/** Her symptoms, and the defaults that she has never chosen, switched off. */
export function symptomChoices(symptomDefs) {
	const isUnchosen = ({ id }) => !hasId(symptomDefs, id);
	const unchosen = DEFAULT_SYMPTOMS.filter(isUnchosen)
		.map(({ name }) => symptomNamed(name, symptomDefs))
		.filter(isUnchosen)
		.map((symptom) => ({ ...symptom, active: false }));
	return [...symptomDefs, ...unchosen].sort(byOrder);
}

/** Symptoms by how many of some check-ins hold them. A tie keeps the order of her list. */
export function usualFirst(symptomDefs, checkIns) {
	const days = new Map();
	for (const { symptoms } of checkIns)
		for (const { symptomId } of symptoms) days.set(symptomId, (days.get(symptomId) ?? 0) + 1);
	return [...symptomDefs].sort((a, b) => (days.get(b.id) ?? 0) - (days.get(a.id) ?? 0));
}
