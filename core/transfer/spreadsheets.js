import Papa from 'papaparse';
import { localTime } from '../dates.js';
import { byOrder, DEFAULT_SYMPTOMS } from '../diary/symptoms.js';
import { AFTER_RATINGS, EPISODE_TYPES, TREATMENT_KINDS } from '../diary/vocabulary.js';
import { ENTITIES } from '../sync/entities.js';
import { byDueTime } from '../treatments/doses.js';
import { DOSE_STATUSES, PATCH_SITES } from '../treatments/vocabulary.js';
import { FORMULA_START } from './sheets/formulas.js';
import { countHeading, FIELD_HEADINGS, symptomHeading, triggerHeading } from './sheets/headings.js';
import { eachInSteps } from './steps.js';

// Without it, Excel reads UTF-8 as a local code page and breaks every accent.
const BYTE_ORDER_MARK = '\ufeff';

const CSV_OPTIONS = {
	escapeFormulae: FORMULA_START,
	// Some spreadsheets also split on these, which would start a new cell, and perhaps a formula, inside her text.
	quotes: (cell) => typeof cell === 'string' && /[;\t]/.test(cell),
};

function cellOf(value) {
	if (typeof value === 'boolean') return value ? 'yes' : 'no';
	if (Array.isArray(value) && value.every((item) => typeof item === 'string')) return value.join(', ');
	return value && typeof value === 'object' ? JSON.stringify(value) : value;
}

function* writeCsv(headings, items, rowsOf) {
	const linesOf = (rows) =>
		Papa.unparse(
			rows.map((row) => row.map(cellOf)),
			CSV_OPTIONS,
		);
	const lines = [linesOf([headings])];
	yield* eachInSteps(items, (item) => lines.push(linesOf(rowsOf(item))));
	return `${BYTE_ORDER_MARK}${lines.join('\r\n')}\r\n`;
}

/** Her symptoms, and any that a check-in holds without a definition, so that no rating is left out. */
function symptomColumns({ symptomDefs, checkIns }) {
	const names = new Map([...symptomDefs].sort(byOrder).map(({ id, name }) => [id, name]));
	for (const { symptoms } of checkIns) {
		for (const { symptomId } of symptoms.filter((symptom) => !names.has(symptom.symptomId)))
			names.set(symptomId, DEFAULT_SYMPTOMS.find(({ id }) => id === symptomId)?.name ?? symptomId);
	}
	return names;
}

/** The same for her triggers. */
function triggerColumns({ triggerDefs, checkIns }) {
	const names = new Map([...triggerDefs].sort(byOrder).map(({ id, name }) => [id, name]));
	for (const { triggers = {} } of checkIns) for (const id in triggers) if (!names.has(id)) names.set(id, id);
	return names;
}

/** 0 says that she did not have it, and an empty cell that she was not tracking it. */
function severityCells({ symptoms, tracked }, ids) {
	const severities = new Map((tracked ?? ids).map((id) => [id, 0]));
	for (const { symptomId, severity } of symptoms) severities.set(symptomId, severity);
	return ids.map((id) => severities.get(id));
}

function writeDays(diary) {
	const days = new Map(diary.checkIns.map((checkIn) => [checkIn.date, { checkIn, counts: {} }]));
	for (const { date, type } of diary.episodes) {
		if (!days.has(date)) days.set(date, { checkIn: { symptoms: [], tracked: [] }, counts: {} });
		const { counts } = days.get(date);
		counts[type] = (counts[type] ?? 0) + 1;
	}

	const { note, ...fields } = FIELD_HEADINGS;
	const names = symptomColumns(diary);
	const triggers = triggerColumns(diary);
	const [ids, types] = [[...names.keys()], Object.keys(EPISODE_TYPES)];
	const headings = [
		'Date',
		...Object.values(fields),
		...[...names.values()].map(symptomHeading),
		...[...triggers.values()].map(triggerHeading),
		...types.map(countHeading),
		note,
	];
	return writeCsv(headings, [...days.keys()].sort(), (date) => {
		const { checkIn, counts } = days.get(date);
		const fieldCells = Object.keys(fields).map((field) => checkIn[field]);
		return [
			[
				date,
				...fieldCells,
				...severityCells(checkIn, ids),
				...[...triggers.keys()].map((id) => checkIn.triggers?.[id]),
				...types.map((type) => counts[type]),
				checkIn.note,
			],
		];
	});
}

function writeEpisodes({ episodes }, { timeZone }) {
	const headings = [
		'Date',
		`Time (${timeZone})`,
		'Episode',
		'Logged from',
		'Cooldown completed',
		'Afterwards',
		'Exact time (UTC)',
	];
	return writeCsv(
		headings,
		episodes,
		({ date, at, timeUnknown, type, source, cooldownCompleted, afterRating }) => {
			const [time, instant] = timeUnknown ? [] : [localTime(at, timeZone), at];
			return [
				[date, time, EPISODE_TYPES[type], source, cooldownCompleted, AFTER_RATINGS[afterRating], instant],
			];
		},
	);
}

const TREATMENT_COLUMNS = {
	Treatment: ({ name }) => name,
	Kind: ({ kind }) => TREATMENT_KINDS[kind],
	Dose: ({ dose }) => dose,
	'Start date': ({ startDate }) => startDate,
	'Stop date': ({ stopDate }) => stopDate,
	'Dose changes': ({ doseChanges }) =>
		doseChanges.map(({ date, dose, reason }) => `${date}: ${dose}${reason ? ` (${reason})` : ''}`).join('\n'),
	'Why stopped': ({ stopReason }) => stopReason,
	'Side effects': ({ sideEffects }) => sideEffects?.map(({ date, name }) => `${date}: ${name}`).join('\n'),
	Schedules: ({ schedules }) => schedules,
};

const writeTreatments = ({ treatments }) =>
	writeCsv(Object.keys(TREATMENT_COLUMNS), treatments, (treatment) => [
		Object.values(TREATMENT_COLUMNS).map((read) => read(treatment)),
	]);

function writeDoses({ treatments, doses }) {
	const names = new Map(treatments.map(({ id, name }) => [id, name]));
	const headings = ['Date due', 'Time due', 'Treatment', 'Taken or skipped', 'Taken on', 'Taken at', 'Site'];
	return writeCsv(headings, [...doses].sort(byDueTime), (dose) => [
		[
			dose.date,
			dose.extra ? null : dose.time,
			names.get(dose.treatmentId),
			DOSE_STATUSES[dose.status],
			dose.takenOn,
			dose.takenTime,
			PATCH_SITES[dose.site],
		],
	]);
}

// Whatever has no sheet of its own, so that an entity added later is exported too.
const OTHER_ENTITIES = Object.keys(ENTITIES).filter((entity) => !ENTITIES[entity].sheet);

function writeTheRest(diary) {
	const records = OTHER_ENTITIES.flatMap((entity) => diary[entity].map((record) => [entity, record]));
	return writeCsv(
		['Kind', 'Id', 'Field', 'Value'],
		[['user', diary.user], ...records],
		([entity, { id, deleted, changedAt, ...fields }]) =>
			Object.entries(fields).map(([field, value]) => [entity, id, field, value]),
	);
}

/** Each CSV file: the entities that it needs beside `user`, and the job `write(diary, { timeZone })`. */
export const SPREADSHEETS = {
	days: { entities: ['symptomDefs', 'triggerDefs', 'checkIns', 'episodes'], write: writeDays },
	episodes: { entities: ['episodes'], write: writeEpisodes },
	treatments: { entities: ['treatments'], write: writeTreatments },
	doses: { entities: ['treatments', 'doses'], write: writeDoses },
	rest: { entities: OTHER_ENTITIES, write: writeTheRest },
};
