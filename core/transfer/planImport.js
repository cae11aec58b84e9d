import { answersOf } from '../sync/answers.js';
import { aboutEntity, herEntitiesIn } from '../sync/entities.js';
import { doseId } from '../treatments/doses.js';
import { isFromCount } from './draft/countedEpisodes.js';
import { missingCheckInFields, missingProfileFields } from './fillBlanks.js';
import { importsIn } from './importMarks.js';

const identitiesOf = (entity, record) => [record.id, aboutEntity(entity).sameAs?.(record) ?? record.id];

function missingRecords(entity, found, hers) {
	const known = new Set(hers.flatMap((record) => identitiesOf(entity, record)));
	return found.filter((record) => {
		if (identitiesOf(entity, record).some((identity) => known.has(identity))) return false;
		known.add(record.id);
		return true;
	});
}

/** A file's own version of each record that an earlier import wrote to, filed as that record is. */
function repeatedRecords(entity, found, hers = []) {
	const byIdentity = new Map(
		found.flatMap((record) => identitiesOf(entity, record).map((identity) => [identity, record])),
	);
	return hers.flatMap((own) => {
		const twin = identitiesOf(entity, own)
			.map((identity) => byIdentity.get(identity))
			.find(Boolean);
		return twin && importsIn(own).length > 0 ? { ...twin, id: own.id, date: own.date } : [];
	});
}

/** A file's doses, moved to her own copy of any treatment that she has typed in again. */
function dosesOfHers({ treatments = [], doses = [] }, diary) {
	const { sameAs } = aboutEntity('treatments');
	const hers = diary.treatments ?? [];
	const twinOf = (treatment) =>
		hers.find(({ id }) => id === treatment.id) ?? hers.find((own) => sameAs(own) === sameAs(treatment));
	const ids = new Map(treatments.map((treatment) => [treatment.id, twinOf(treatment)?.id]));
	return doses.map((dose) => {
		const treatmentId = ids.get(dose.treatmentId) ?? dose.treatmentId;
		return treatmentId === dose.treatmentId ? dose : { ...dose, treatmentId, id: doseId(treatmentId, dose) };
	});
}

/** A tick in a spreadsheet has no time, so it may be any dose that she has for that day. */
function dosesOnOpenDays(found, hers = []) {
	const dayOf = ({ treatmentId, date }) => `${date} ${treatmentId}`;
	const ticked = new Set(hers.map(dayOf));
	return found.filter((dose) => !ticked.has(dayOf(dose)));
}

/** A day's count is all of its episodes, so it is never added to others. */
function episodesOnOpenDays(found, hers = []) {
	const dayOf = ({ date, type }) => `${date} ${type}`;
	const [logged, counted] = [hers, hers.filter(isFromCount)].map((episodes) => new Set(episodes.map(dayOf)));
	return found.filter((episode) => !(isFromCount(episode) ? logged : counted).has(dayOf(episode)));
}

/** A new account starts with some symptoms on. Those that she has not touched since give way to her backup. */
function symptomsToSwitchOff(file, { symptomDefs = [], checkIns = [] }) {
	if (file.source !== 'backup') return [];
	const felt = new Set(checkIns.flatMap(({ symptoms }) => symptoms.map(({ symptomId }) => symptomId)));
	return symptomDefs.filter((symptom) => {
		const answers = answersOf(symptom, {}, new Set());
		const isUntouched = symptom.active && answers.get('active').at === answers.get('name').at;
		const isOffInFile = file.symptomDefs.some(({ id, active }) => id === symptom.id && !active);
		return isUntouched && isOffInFile && !felt.has(symptom.id);
	});
}

/**
 * What a file would add to her diary, which holds `user` and her live records. No answer of hers is replaced.
 * Of the days that she has already logged, it adds to `filledDays` and has nothing new for `keptDays`.
 * Its `repeats` are its records that an earlier import also wrote to.
 */
export function planImport(read, diary) {
	const whole = { ...read, doses: dosesOfHers(read, diary) };
	const file = {
		...read,
		doses: read.source === 'backup' ? whole.doses : dosesOnOpenDays(whole.doses, diary.doses),
		episodes: episodesOnOpenDays(read.episodes, diary.episodes),
		// A restore is undone as one import, whatever the backup's own records came from.
		imports: [],
	};
	const herDays = new Map(diary.checkIns?.map((checkIn) => [checkIn.id, checkIn]));
	const herSymptomIds = diary.symptomDefs?.filter(({ active }) => active).map(({ id }) => id);
	const addsTo = (found, hers) =>
		!hers || Object.keys(missingCheckInFields(found, hers, herSymptomIds)).length > 0;
	const additionsTo = (entity) =>
		entity === 'checkIns'
			? file.checkIns.filter((found) => addsTo(found, herDays.get(found.id)))
			: missingRecords(entity, file[entity], diary[entity] ?? []);
	const additions = Object.fromEntries(herEntitiesIn(file).map((entity) => [entity, additionsTo(entity)]));
	const repeats = Object.fromEntries(
		herEntitiesIn(whole).map((entity) => [entity, repeatedRecords(entity, whole[entity], diary[entity])]),
	);

	const profile = missingProfileFields(file.profile, diary.user);
	const hasProfile = Object.keys(profile).length > 0;
	const switchedOff = symptomsToSwitchOff(file, diary);
	const dated = [...additions.checkIns, ...additions.episodes, ...additions.doses];
	const dates = [...new Set(dated.map(({ date }) => date))].sort();
	return {
		additions,
		repeats,
		herSymptomIds,
		switchedOff,
		profile: hasProfile ? profile : null,
		range: dates.length > 0 ? { from: dates[0], to: dates.at(-1) } : null,
		filledDays: additions.checkIns.filter(({ id }) => herDays.has(id)).length,
		keptDays: file.checkIns.length - additions.checkIns.length,
		hasEntries: herEntitiesIn(read).some((entity) => read[entity].length > 0),
		isEmpty: !hasProfile && [switchedOff, ...Object.values(additions)].every(({ length }) => length === 0),
	};
}

/** The plan with only some of its new symptoms and triggers switched on. The others keep their history. */
export function trackingOnly(plan, ids) {
	const switched = (entity) =>
		plan.additions[entity].map((each) => ({ ...each, active: ids.includes(each.id) }));
	const definitions = { symptomDefs: switched('symptomDefs'), triggerDefs: switched('triggerDefs') };
	return { ...plan, additions: { ...plan.additions, ...definitions } };
}
