import { rangeEnding } from '../dates.js';
import { MODERATE, POOR, readDays } from '../diary/days.js';
import { loggedAlsoAs } from '../diary/symptoms.js';
import { EPISODE_TYPES, FLAGS } from '../diary/vocabulary.js';
import { countOf, either, noDays, placeOf } from './daySets.js';

const FLAG_IDS = Object.keys(FLAGS);

/** Whether an item is something that she felt, and so makes a day hard. The others are flags. */
export const isFelt = (id) => !FLAG_IDS.includes(id);

function blankItem(window, id, symptom) {
	const thing = (symptom && loggedAlsoAs(symptom)) ?? id;
	return {
		id,
		name: symptom?.name,
		thing,
		present: noDays(window),
		known: noDays(window),
		days: 0,
		knownDays: 0,
	};
}

function answer(item, { word, bit }, value, isPresent) {
	if (value === null || value === undefined) return;
	item.known[word] |= bit;
	if (isPresent) item.present[word] |= bit;
}

function answerSymptoms(itemsById, { word, bit }, { symptoms, tracked }) {
	tracked?.forEach((id) => {
		const item = itemsById.get(id);
		if (item) item.known[word] |= bit;
	});
	symptoms?.forEach(({ symptomId, severity }) => {
		const item = itemsById.get(symptomId);
		if (!item) return;
		item.known[word] |= bit;
		if (severity >= MODERATE) item.present[word] |= bit;
	});
}

/**
 * Every item of the window that ends today, with the sets of days on which it was `present` and `known`.
 * Two items with one `thing` are the same thing, logged two ways.
 */
export function itemsIn(diary, window) {
	const [roughNight, lowMood, ...flags] = ['roughNight', 'lowMood', ...FLAG_IDS].map((id) =>
		blankItem(window, id),
	);
	const episodeTypes = new Map(Object.keys(EPISODE_TYPES).map((id) => [id, blankItem(window, id)]));
	const symptoms = new Map();
	diary.symptomDefs?.forEach((symptom) => {
		if (!symptom.deleted) symptoms.set(symptom.id, blankItem(window, symptom.id, symptom));
	});
	const logged = noDays(window);
	const trackingAll = noDays(window);
	let checkInCount = 0;

	readDays(diary, rangeEnding(diary.today, window)).forEach(({ checkIn, episodes }, day) => {
		if (!checkIn && episodes.length === 0) return;
		const place = placeOf(day);
		logged[place.word] |= place.bit;
		episodes.forEach(({ type }) => {
			const item = episodeTypes.get(type);
			if (item) item.present[place.word] |= place.bit;
		});
		if (!checkIn) return;
		checkInCount += 1;
		answer(roughNight, place, checkIn.sleepQuality, checkIn.sleepQuality <= POOR);
		answer(lowMood, place, checkIn.mood, checkIn.mood <= POOR);
		flags.forEach((flag) => answer(flag, place, checkIn[flag.id], checkIn[flag.id]));
		answerSymptoms(symptoms, place, checkIn);
		if (!checkIn.tracked) trackingAll[place.word] |= place.bit;
	});

	episodeTypes.forEach((item) => (item.known = logged));
	symptoms.forEach((item) => (item.known = either(item.known, trackingAll)));
	const items = [...flags, roughNight, lowMood, ...symptoms.values(), ...episodeTypes.values()];
	items.forEach((item) => {
		item.days = countOf(item.present);
		item.knownDays = countOf(item.known);
	});
	return { items, checkInCount };
}
