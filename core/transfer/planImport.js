import { aboutEntity, herEntitiesIn } from '../sync/entities.js';
import { doseId } from '../treatments/doses.js';

// Her stage, reminder and permissions are her latest choices, so a backup only fills in what is still unanswered.
const RESTORED_PROFILE_FIELDS = [
	'lastPeriodDate',
	'hysterectomyDate',
	'birthYear',
	'medicalContext',
	'firstDayOfWeek',
	'reviewOn',
	'reviewedOn',
];

const isUnanswered = (value) => value === null || value === undefined || value.length === 0;

/** The fields of a backup's profile that hers lacks, and its past periods beside her own. */
export function missingProfileFields(profile, user) {
	const missing = RESTORED_PROFILE_FIELDS.filter(
		(field) => isUnanswered(user[field]) && !isUnanswered(profile?.[field]),
	);
	const hers = user.pastPeriods ?? [];
	const pastPeriods = [...new Set([...hers, ...(profile?.pastPeriods ?? [])])].sort();
	return {
		...Object.fromEntries(missing.map((field) => [field, profile[field]])),
		...(pastPeriods.length > hers.length && { pastPeriods }),
	};
}

const identitiesOf = (entity, record) => [record.id, aboutEntity(entity).sameAs?.(record) ?? record.id];

function missingRecords(entity, found, hers) {
	const known = new Set(hers.flatMap((record) => identitiesOf(entity, record)));
	return found.filter((record) => {
		if (identitiesOf(entity, record).some((identity) => known.has(identity))) return false;
		known.add(record.id);
		return true;
	});
}

/** A file's doses, moved to her own copy of any treatment that she has typed in again. */
function dosesOfHers({ treatments, doses }, hers) {
	const { sameAs } = aboutEntity('treatments');
	const twinOf = (treatment) =>
		hers.find(({ id }) => id === treatment.id) ?? hers.find((own) => sameAs(own) === sameAs(treatment));
	const ids = new Map(treatments.map((treatment) => [treatment.id, twinOf(treatment)?.id]));
	return doses.map((dose) => {
		const treatmentId = ids.get(dose.treatmentId) ?? dose.treatmentId;
		return treatmentId === dose.treatmentId ? dose : { ...dose, treatmentId, id: doseId(treatmentId, dose) };
	});
}

/**
 * What a file would add to her diary, which holds `user` and her live records. Nothing of hers is replaced.
 * `keptDays` counts the file's check-ins for days that she has already logged.
 */
export function planImport(read, diary) {
	const file = read.doses ? { ...read, doses: dosesOfHers(read, diary.treatments ?? []) } : read;
	const additions = Object.fromEntries(
		herEntitiesIn(file).map((entity) => [entity, missingRecords(entity, file[entity], diary[entity] ?? [])]),
	);
	const profile = missingProfileFields(file.profile, diary.user);
	const dates = [...new Set([...additions.checkIns, ...additions.episodes].map(({ date }) => date))].sort();
	const hasProfile = Object.keys(profile).length > 0;
	return {
		additions,
		profile: hasProfile ? profile : null,
		range: dates.length > 0 ? { from: dates[0], to: dates.at(-1) } : null,
		keptDays: file.checkIns.length - additions.checkIns.length,
		isEmpty: !hasProfile && Object.values(additions).every((records) => records.length === 0),
	};
}

/** The plan with only some of its new symptoms switched on. The others keep their history, outside her check-in. */
export function trackingOnly(plan, symptomIds) {
	const symptomDefs = plan.additions.symptomDefs.map((symptom) => ({
		...symptom,
		active: symptomIds.includes(symptom.id),
	}));
	return { ...plan, additions: { ...plan.additions, symptomDefs } };
}
