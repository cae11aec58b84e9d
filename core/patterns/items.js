import { rangeEnding } from '../dates.js';
import { MODERATE, POOR, readDays } from '../diary/days.js';
import { flagOn, flagsOf } from '../diary/flags.js';
import { loggedAlsoAs } from '../diary/symptoms.js';
import { EPISODE_TYPES } from '../diary/vocabulary.js';
import { countOf, either, lastOf, noDays, placeOf, without } from './daySets.js';

/**
 * @typedef {object} Item One thing over a window's days, as `readDays` reads them, in a form that is quick to pair.
 * @property {string} id
 * @property {'flag' | 'rating' | 'symptom' | 'episodes' | 'hours' | 'wakings'} kind
 * @property {string} [name] Hers, for a symptom or a trigger.
 * @property {string} thing Two items with one `thing` are the same thing, logged two ways.
 * @property {boolean} isFelt Whether it is something that she felt, and so can make a day hard.
 * @property {number[]} present A set of days. `days` is its size.
 * @property {number[]} known A set of days. `knownDays` is its size.
 * @property {{ day: number, amount: number }[]} amounts Its severity, count or hours, on the days when above 0.
 */

const blankItem = (window, kind, id, name) => ({
	id,
	kind,
	name,
	thing: name === undefined ? id : (loggedAlsoAs({ id, name }) ?? name.toLowerCase()),
	isFelt: kind !== 'flag',
	present: noDays(window),
	known: noDays(window),
	days: 0,
	knownDays: 0,
	amounts: [],
});

function answer(item, { word, bit }, value, isPresent) {
	if (value === null || value === undefined) return;
	item.known[word] |= bit;
	if (isPresent) item.present[word] |= bit;
}

function answerAmount(item, place, amount) {
	answer(item, place, amount, amount > 0);
	if (amount > 0) item.amounts.push({ day: place.day, amount });
}

function answerSymptoms(itemsById, { day, word, bit }, { symptoms, tracked }) {
	for (let index = 0; index < tracked?.length; index++) {
		const item = itemsById.get(tracked[index]);
		if (item) item.known[word] |= bit;
	}
	for (let index = 0; index < symptoms?.length; index++) {
		const { symptomId, severity } = symptoms[index];
		const item = itemsById.get(symptomId);
		if (!item) continue;
		item.known[word] |= bit;
		if (severity >= MODERATE) item.present[word] |= bit;
		item.amounts.push({ day, amount: severity });
	}
}

/** A day with episodes and no tick is not a day without the symptom, but its severity is not known. */
function forgetUnrated(symptom, episodes) {
	const unrated = [...episodes.present];
	for (const { word, bit } of symptom.amounts.map(({ day }) => placeOf(day))) unrated[word] &= ~bit;
	symptom.known = without(symptom.known, unrated);
}

/**
 * The `window` of days that ends today. `items` can join a pattern, and `sleep` holds two more that have amounts.
 * @returns {{ window: number, items: Item[], sleep: Item[], checkedIn: number[], checkInCount: number }}
 */
export function itemsIn(diary, window) {
	const blank = (kind, id, name) => blankItem(window, kind, id, name);
	const flags = flagsOf(diary).map(({ id, name, isCustom }) =>
		blank('flag', id, isCustom ? name : undefined),
	);
	const [roughNight, lowMood] = [blank('rating', 'roughNight'), blank('rating', 'lowMood')];
	const sleep = [blank('hours', 'sleepHours'), blank('wakings', 'timesWoken')];
	const episodeTypes = Object.keys(EPISODE_TYPES).map((id) => blank('episodes', id));
	const symptoms = new Map();
	diary.symptomDefs?.forEach(({ id, name, deleted }) => {
		if (!deleted) symptoms.set(id, blank('symptom', id, name));
	});
	const [checkedIn, trackingAll] = [noDays(window), noDays(window)];

	readDays(diary, rangeEnding(diary.today, window)).forEach(({ checkIn, counts }, day) => {
		const place = placeOf(day);
		episodeTypes.forEach((item) => answerAmount(item, place, counts[item.id]));
		if (!checkIn) return;
		checkedIn[place.word] |= place.bit;
		if (!checkIn.tracked) trackingAll[place.word] |= place.bit;
		answer(roughNight, place, checkIn.sleepQuality, checkIn.sleepQuality <= POOR);
		answer(lowMood, place, checkIn.mood, checkIn.mood <= POOR);
		sleep.forEach((item) => answerAmount(item, place, checkIn[item.id]));
		for (let index = 0; index < flags.length; index++) {
			const isSet = flagOn(checkIn, flags[index].id);
			answer(flags[index], place, isSet, isSet);
		}
		answerSymptoms(symptoms, place, checkIn);
	});

	symptoms.forEach((item) => {
		item.known = either(item.known, trackingAll);
		const episodes = episodeTypes.find(({ id }) => id === item.thing);
		if (episodes) forgetUnrated(item, episodes);
	});
	const items = [...flags, roughNight, lowMood, ...symptoms.values(), ...episodeTypes];
	items.concat(sleep).forEach((item) => {
		item.days = countOf(item.present);
		item.knownDays = countOf(item.known);
	});
	return { window, items, sleep, checkedIn, checkInCount: countOf(checkedIn) };
}

/** The last `window` days, 30 at most, of a result of `itemsIn` for a multiple of 30 days. It saves reading them again. */
export function lastDaysOf(period, window) {
	const skipped = period.window - window;
	if (skipped === 0) return period;
	const shortened = ({
		id,
		kind,
		name,
		thing,
		isFelt,
		present: allPresent,
		known: allKnown,
		amounts: all,
	}) => {
		const present = lastOf(allPresent, window);
		const known = lastOf(allKnown, window);
		const amounts = [];
		for (let index = all.length - 1; index >= 0 && all[index].day >= skipped; index--)
			amounts.push({ day: all[index].day - skipped, amount: all[index].amount });
		amounts.reverse();
		return {
			id,
			kind,
			name,
			thing,
			isFelt,
			present,
			known,
			days: countOf(present),
			knownDays: countOf(known),
			amounts,
		};
	};
	const checkedIn = lastOf(period.checkedIn, window);
	return {
		window,
		items: period.items.map(shortened),
		sleep: period.sleep.map(shortened),
		checkedIn,
		checkInCount: countOf(checkedIn),
	};
}

/** Whether an item is about her sleep, which belongs to the date on which she woke. */
export const isOfNight = ({ id, kind, thing = id }) =>
	thing === 'roughNight' || kind === 'hours' || kind === 'wakings';

/** One of a window's items or measures of sleep. */
export const itemWithId = ({ items, sleep }, id) => [...items, ...sleep].find((item) => item.id === id);
