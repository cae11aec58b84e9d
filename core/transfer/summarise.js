import { FIELD_HEADINGS } from './sheets/headings.js';

const PLACES_SHOWN = 3;

const isRecorded = (value) => value !== null && value !== undefined && value.length !== 0;

/** The names of the fields that a file records, and of its symptoms, the most frequent first. */
function recognisedIn({ checkIns, symptomDefs }) {
	const daysBySymptom = new Map();
	for (const { symptoms } of checkIns)
		for (const { symptomId } of symptoms)
			daysBySymptom.set(symptomId, (daysBySymptom.get(symptomId) ?? 0) + 1);

	const fields = Object.entries(FIELD_HEADINGS)
		.filter(([field]) => field !== 'sleepSource' && checkIns.some((checkIn) => isRecorded(checkIn[field])))
		.map(([, heading]) => heading);
	const days = ({ id }) => daysBySymptom.get(id) ?? 0;
	return { fields, symptoms: [...symptomDefs].sort((a, b) => days(b) - days(a)).map(({ name }) => name) };
}

/** What was skipped, as one `{ reason, count, places }` for each reason, with its first few places. */
function groupSkipped(skipped) {
	const groups = new Map();
	for (const { where, reason } of skipped) {
		if (!groups.has(reason)) groups.set(reason, { reason, count: 0, places: [] });
		const group = groups.get(reason);
		group.count += 1;
		if (group.places.length < PLACES_SHOWN) group.places.push(where);
	}
	return [...groups.values()];
}

/** What to tell her about a file that `readDiaryFile` has read, before anything is saved. */
export const summarise = (file) => ({
	source: file.source,
	remarks: file.remarks,
	...recognisedIn(file),
	skipped: groupSkipped(file.skipped),
});
