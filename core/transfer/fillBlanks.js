// What a file's record adds to one of hers. Each function returns only the fields that change.
import { ratingOn } from '../diary/days.js';
import { LIMITS } from '../limits.js';
import { ENVELOPE, isSameValue } from '../sync/answers.js';
import { aboutEntity } from '../sync/entities.js';
import { isAnswered } from '../sync/patches.js';
import { wasUndone } from './importMarks.js';

const isEmpty = (value) => value === null || value === undefined || value.length === 0;

function missingFields(entity, found, hers) {
	const isHerNo = (key) => isAnswered(entity, hers, key) && !wasUndone(hers, key);
	const fills = (key, value, own) =>
		!isEmpty(value) && !isSameValue(value, own) && (isEmpty(own) || (own === false && !isHerNo(key)));
	const wasRemoved = (key) => key in (hers.changedAt ?? {}) && isHerNo(key);

	function withEntries(field, entries) {
		const own = hers[field];
		if (Array.isArray(entries)) {
			const more = entries.filter(
				(entry) => !own?.some((each) => isSameValue(each, entry)) && !wasRemoved(`${field}.${entry}`),
			);
			return more.length > 0 ? [...(own ?? []), ...more] : undefined;
		}
		const more = Object.entries(entries).filter(([name, value]) =>
			fills(`${field}.${name}`, value, own?.[name]),
		);
		return more.length > 0 ? { ...own, ...Object.fromEntries(more) } : undefined;
	}

	const changes = {};
	for (const [field, value] of Object.entries(found)) {
		if (ENVELOPE.has(field)) continue;
		if (value && aboutEntity(entity).merge.byEntry[field]) {
			const entries = withEntries(field, value);
			if (entries) changes[field] = entries;
		} else if (fills(field, value, hers[field])) changes[field] = value;
	}
	return changes;
}

/** A symptom that her check-in asked about is answered, ticked or not. */
function missingSymptoms(found, hers, herSymptomIds) {
	const checkIn = { ...hers, tracked: hers.tracked ?? herSymptomIds };
	const ids = [...new Set([...(found.tracked ?? []), ...found.symptoms.map(({ symptomId }) => symptomId)])]
		.filter((id) => ratingOn({ checkIn }, { id }) === null)
		.slice(0, Math.max(0, LIMITS.symptomsPerDay - checkIn.tracked.length));
	const felt = found.symptoms.filter(({ symptomId }) => ids.includes(symptomId));
	return {
		...(felt.length > 0 && { symptoms: [...hers.symptoms, ...felt] }),
		...(ids.length > 0 && hers.tracked && { tracked: [...hers.tracked, ...ids] }),
	};
}

/** `herSymptomIds` stand in on a day that does not list what it asked about. */
export function missingCheckInFields(found, hers, herSymptomIds = []) {
	const { symptoms, tracked, moodTags, flow, bleedExpected, ...fields } = found;
	const changes = missingFields('checkIns', { ...fields, ...(isEmpty(hers.moodTags) && { moodTags }) }, hers);
	return {
		...changes,
		...('sleepHours' in changes && { sleepSource: found.sleepSource }),
		...((changes.period ?? hers.period) && missingFields('checkIns', { flow, bleedExpected }, hers)),
		...missingSymptoms(found, hers, herSymptomIds),
	};
}

/** Every field comes back, except that no file can give a permission or say where this phone is. */
export function missingProfileFields(profile, user) {
	const { healthLinkOn, shareHistoryDefault, timezone, hasPeriods, ...fields } = profile ?? {};
	// Whether she has periods was answered for one stage.
	const isSameStage = !user.stage || !fields.stage || user.stage === fields.stage;
	const changes = missingFields('user', { ...fields, ...(isSameStage && { hasPeriods }) }, user);
	if (changes.pastPeriods) changes.pastPeriods = changes.pastPeriods.sort().slice(-LIMITS.pastPeriods);
	return changes;
}
