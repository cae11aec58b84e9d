import { flagsOf, triggerNamed, triggerRefusal } from '../../diary/flags.js';
import { foldName, symptomNamed } from '../../diary/symptoms.js';
import { LIMITS } from '../../limits.js';
import { meanOf } from '../../numbers.js';
import { cutTo } from '../plainWords.js';
import { checkCount } from '../refusals.js';
import { usualSymptomName } from '../symptomNames.js';
import { countedEpisodes } from './countedEpisodes.js';
import { createChoices } from './createChoices.js';
import { tickedDoses } from './tickedDoses.js';

/**
 * Gathers what a reader finds, a fact at a time, into one check-in a date.
 * Whatever no reader sets stays "not recorded". Her own symptoms are matched by name before any other spelling.
 */
export function createDraft(options) {
	const { symptomDefs: herSymptoms = [], triggerDefs = [], treatments = [], timeZone = 'UTC' } = options;
	const days = new Map();
	const symptomsByName = new Map();
	const symptomsById = new Map();
	const flagsByName = new Map();
	const newTriggers = [];
	const counts = new Map();
	const ticksByTreatment = new Map();
	const skipped = [];
	const remarks = new Set();

	const skip = (where, reason) => void skipped.push({ where, reason });
	const remark = (text) => void remarks.add(text);

	function dayOn(date) {
		if (!days.has(date))
			days.set(date, { fields: {}, moods: [], tags: new Set(), severities: new Map(), notes: new Set() });
		return days.get(date);
	}

	/** Null once the file has named as many symptoms as a day can hold. */
	function defineSymptom(fullName, isExact) {
		const name = cutTo(fullName.trim(), LIMITS.symptomNameLength);
		const isHers = herSymptoms.some((symptom) => foldName(symptom.name) === foldName(name));
		const symptom = symptomNamed(isExact || isHers ? name : (usualSymptomName(name) ?? name), herSymptoms);
		if (!symptomsById.has(symptom.id)) {
			if (symptomsById.size === LIMITS.symptomsPerDay) return null;
			symptomsById.set(symptom.id, symptom);
		}
		if (name !== fullName.trim())
			remarks.add(`Symptom names are cut to ${LIMITS.symptomNameLength} characters.`);
		return symptom.id;
	}

	/** A severity of 0 records that she did not have it. A day keeps its worst. */
	function rateSymptom(date, name, severity, { isExact = false } = {}) {
		const key = `${isExact}|${name}`;
		if (!symptomsByName.has(key)) symptomsByName.set(key, defineSymptom(name, isExact));
		const id = symptomsByName.get(key);
		if (!id) return skip(`${date}, ${name}`, `A file can bring up to ${LIMITS.symptomsPerDay} symptoms.`);
		const { severities } = dayOn(date);
		return void severities.set(id, Math.max(severity, severities.get(id) ?? 0));
	}

	function set(date, field, value) {
		const { fields } = dayOn(date);
		if (typeof value === 'boolean') fields[field] ||= value;
		else if ((fields[field] ??= value) !== value)
			skip(date, 'A day has two answers to one question. The first is kept.');
	}

	/** The built-in flag or the trigger by a name, or null when she has no room for another. */
	function defineFlag(fullName) {
		const name = cutTo(fullName.trim(), LIMITS.triggerNameLength);
		const all = [...triggerDefs, ...newTriggers];
		const known = flagsOf({ triggerDefs: all }).find((flag) => foldName(flag.name) === foldName(name));
		if (known || triggerRefusal(name, all)) return known ?? null;
		newTriggers.push(triggerNamed(name, all));
		return { id: newTriggers.at(-1).id, isCustom: true };
	}

	function setFlag(date, name, answer) {
		if (!flagsByName.has(name)) flagsByName.set(name, defineFlag(name));
		const flag = flagsByName.get(name);
		if (!flag) skip(`${date}, ${name}`, `You can have up to ${LIMITS.triggers} triggers of your own.`);
		else if (!flag.isCustom) set(date, flag.id, answer);
		else (dayOn(date).fields.triggers ??= {})[flag.id] ||= answer;
	}

	function addSleep(date, hours) {
		const { fields } = dayOn(date);
		if ((fields.sleepHours ?? hours) !== hours) remark('A day with several sleeps keeps the longest.');
		fields.sleepHours = Math.max(hours, fields.sleepHours ?? 0);
	}

	function noteOf(date, notes) {
		const note = [...notes].join('\n');
		if (note.length <= LIMITS.noteLength) return note || null;
		skip(date, `A note holds ${LIMITS.noteLength} characters, so the end of a longer one is left out.`);
		return cutTo(note, LIMITS.noteLength);
	}

	function moodOf(moods) {
		if (moods.length > 1) remarks.add('A day with several moods gets their average.');
		return moods.length > 0 ? Math.round(meanOf(moods)) : null;
	}

	function checkInOf([date, { fields, moods, tags, severities, notes, hasSpotting }]) {
		const tracked = [...severities.keys()];
		return {
			id: date,
			date,
			mood: moodOf(moods),
			moodTags: [...tags],
			symptoms: tracked
				.filter((id) => severities.get(id) > 0)
				.map((id) => ({ symptomId: id, severity: severities.get(id) })),
			tracked,
			note: noteOf(date, notes),
			...fields,
			// A period outranks spotting on the same day.
			...(hasSpotting && !fields.period && !fields.flow && { flow: 'spotting' }),
			...((fields.flow || hasSpotting) && { period: true }),
		};
	}

	return {
		skip,
		set,
		rateSymptom,
		remark,
		setFlag,
		addSleep,
		hers: { symptomDefs: herSymptoms, triggerDefs, treatments },
		choices: createChoices(options),
		addSpotting: (date) => void Object.assign(dayOn(date), { hasSpotting: true }),
		addMood: (date, mood) => void dayOn(date).moods.push(mood),
		tagMood: (date, tag) => void dayOn(date).tags.add(tag),

		addNote(date, text) {
			if (text.trim()) dayOn(date).notes.add(text.trim());
		},

		/** For a symptom with no strength. Mild is the least that is true of it. */
		tickSymptom(date, name, matching) {
			remarks.add('Where the file does not say how strong a symptom was, it comes in as mild.');
			rateSymptom(date, name, 1, matching);
		},

		countEpisodes(date, type, count) {
			const key = `${date} ${type}`;
			counts.set(key, { date, type, count: count + (counts.get(key)?.count ?? 0) });
		},

		tickDose(date, name, isTaken) {
			if (!ticksByTreatment.has(name)) ticksByTreatment.set(name, new Map());
			const ticks = ticksByTreatment.get(name);
			ticks.set(date, ticks.get(date) || isTaken);
		},

		/** Records that are still to be validated, with `skipped` and `remarks`. */
		gathered() {
			const checkIns = [...days].sort(([a], [b]) => (a < b ? -1 : 1)).map(checkInOf);
			checkCount([...counts.values()].reduce((total, { count }) => total + count, 0));
			const ticked = [...ticksByTreatment].map((pair) => tickedDoses(...pair, { treatments, skip, remark }));
			return {
				checkIns,
				symptomDefs: [...symptomsById.values()],
				triggerDefs: newTriggers,
				episodes: [...counts.values()].flatMap((day) => countedEpisodes(day, timeZone)),
				treatments: ticked.flatMap((each) => each.treatments),
				doses: ticked.flatMap(({ doses }) => doses),
				skipped,
				remarks: [...remarks],
			};
		},
	};
}
