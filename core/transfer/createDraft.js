import { foldName, symptomNamed } from '../diary/symptoms.js';
import { LIMITS } from '../limits.js';
import { usualSymptomName } from './symptomNames.js';

// Cutting between the halves of an emoji would leave text that cannot be saved as UTF-8.
const cut = (text, length) => text.slice(0, length).replace(/[\ud800-\udbff]$/, '');

/**
 * Gathers what a reader finds, a fact at a time, into one check-in a date.
 * Whatever no reader sets stays "not recorded". `herSymptoms` are matched by name before any other spelling.
 */
export function createDraft(herSymptoms) {
	const days = new Map();
	const symptomsByName = new Map();
	const symptomsById = new Map();
	const skipped = [];
	const remarks = new Set();

	const skip = (where, reason) => void skipped.push({ where, reason });

	function dayOn(date) {
		if (!days.has(date))
			days.set(date, { fields: {}, moods: [], tags: new Set(), severities: new Map(), notes: new Set() });
		return days.get(date);
	}

	/** Null once the file has named as many symptoms as a day can hold. */
	function defineSymptom(fullName, isExact) {
		const name = cut(fullName.trim(), LIMITS.symptomNameLength);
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

	function noteOf(date, notes) {
		const note = [...notes].join('\n');
		if (note.length <= LIMITS.noteLength) return note || null;
		skip(date, `A note holds ${LIMITS.noteLength} characters, so the end of a longer one is left out.`);
		return cut(note, LIMITS.noteLength);
	}

	function moodOf(moods) {
		if (moods.length > 1) remarks.add('A day with several moods gets their average.');
		return moods.length > 0 ? Math.round(moods.reduce((sum, mood) => sum + mood) / moods.length) : null;
	}

	function checkInOf([date, { fields, moods, tags, severities, notes }]) {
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
			...(fields.flow && { period: true }),
			...fields,
		};
	}

	return {
		skip,
		set,
		rateSymptom,
		remark: (text) => void remarks.add(text),
		addMood: (date, mood) => void dayOn(date).moods.push(mood),
		tagMood: (date, tag) => void dayOn(date).tags.add(tag),

		addNote(date, text) {
			if (text.trim()) dayOn(date).notes.add(text.trim());
		},

		/** For a symptom with no strength. Mild is the least that is true of it. */
		tickSymptom(date, name, options) {
			remarks.add('Where the file does not say how strong a symptom was, it comes in as mild.');
			rateSymptom(date, name, 1, options);
		},

		/** Records that are still to be validated, with `skipped` and `remarks`. */
		gathered() {
			const checkIns = [...days].sort(([a], [b]) => (a < b ? -1 : 1)).map(checkInOf);
			return { checkIns, symptomDefs: [...symptomsById.values()], skipped, remarks: [...remarks] };
		},
	};
}
