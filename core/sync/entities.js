import { addDays } from '../dates.js';
import { foldName } from '../diary/symptoms.js';
import { EPISODE_TYPES, FLOWS, STAGES } from '../diary/vocabulary.js';
import { appointmentSchema, savedQuestionSchema } from '../schemas/appointment.js';
import { checkInSchema } from '../schemas/checkIn.js';
import { checkUpSchema } from '../schemas/checkUp.js';
import { botherRatingSchema, courseAnswerSchema, finishedLessonSchema } from '../schemas/course.js';
import { doseSchema } from '../schemas/dose.js';
import { episodeSchema } from '../schemas/episode.js';
import { unknownRecordSchema } from '../schemas/fields.js';
import { checkPressure, measurementSchema } from '../schemas/measurement.js';
import { guideRunSchema } from '../schemas/guideRun.js';
import { importSchema } from '../schemas/import.js';
import { savedNoteSchema } from '../schemas/savedNote.js';
import { symptomDefSchema } from '../schemas/symptomDef.js';
import { checkTreatmentDates, treatmentSchema } from '../schemas/treatment.js';
import { trialSchema } from '../schemas/trial.js';
import { triggerDefSchema } from '../schemas/triggerDef.js';
import { profileSchema } from '../schemas/user.js';
import { outlivesUndo } from './importTimes.js';
import { dayOfNote } from './notes.js';

const dayRoute = ({ date }) => `/day/${date}`;

const courseRoute = () => '/more/course';

/**
 * Every kind of record that syncs, beside the user. Only the server writes those that are not `hers`.
 *
 * - `dated`: it has a `date`, which never changes, and is filed by month. Any other must call its dates something else.
 * - `mayBeTomorrow`: its `date` can be one day ahead. No other can be in the future.
 * - `schema()`: a function, so that a launch builds no schema.
 * - `label` and `route(record)`: what she calls one, and the screen that shows it.
 * - `mustKnow`: choices that the server's own rules read, so that it refuses a value that it does not know.
 * - `quota`: how many `records` and `megabytes` an account may hold, where the default does not suit.
 * - `sheet`: its spreadsheet in an export. Without one, it goes into the sheet for the rest.
 * - `sameAs(record)`: what tells an import that she already has a record, beside its id.
 * - `owns`: the `entity` whose records are deleted with it. `ownerOf(record)` gives the id that one belongs to.
 *   What a dated record owns has the same date.
 *
 * Each field merges alone, unless `merge` says more:
 *
 * - `byEntry`: lists and maps that merge entry by entry, with the property that names an entry if it has one.
 * - `details`: fields that describe another. Giving one confirms that field, and clearing the field clears them.
 * - `follows`: fields whose earlier answers no longer hold once another field has changed.
 * - `notes`: her own words, which become a saved note when they lose.
 * - `isAnswer`: such a note belongs to no day, and names this record as its `answerId`.
 * - `unanswered`: a default that is not empty.
 * - `outlivesDeletion`: an answer given after a deletion stands alone. Other records stay deleted until made anew.
 * - `ignoresDeletion(record, deletedAt)`: whether a version that missed a deletion stays whole.
 */
export const ENTITIES = {
	symptomDefs: {
		hers: true,
		dated: false,
		schema: () => symptomDefSchema,
		label: 'symptom',
		route: () => '/more/symptoms',
		quota: { records: 1000, megabytes: 2 },
	},
	triggerDefs: {
		hers: true,
		dated: false,
		schema: () => triggerDefSchema,
		label: 'trigger',
		route: () => '/triggers',
		quota: { records: 1000, megabytes: 2 },
	},
	checkIns: {
		hers: true,
		dated: true,
		schema: () => checkInSchema.refine(({ id, date }) => id === date, "A check-in's id must be its date."),
		label: 'check-in',
		route: dayRoute,
		mustKnow: { flow: FLOWS },
		sheet: 'days',
		owns: { entity: 'savedNotes', ownerOf: dayOfNote },
		merge: {
			byEntry: { symptoms: 'symptomId', tracked: true, moodTags: true, triggers: true },
			details: { period: ['flow', 'bleedExpected'], sleepHours: ['sleepSource'] },
			notes: ['note'],
			unanswered: { sleepSource: 'manual' },
			outlivesDeletion: true,
			// Undoing an import takes its answers from a day, and leaves hers.
			ignoresDeletion: () => false,
		},
	},
	episodes: {
		hers: true,
		dated: true,
		schema: () => episodeSchema,
		label: 'episode',
		route: dayRoute,
		mustKnow: { type: EPISODE_TYPES },
		sheet: 'episodes',
	},
	treatments: {
		hers: true,
		dated: false,
		schema: () => treatmentSchema.superRefine(checkTreatmentDates),
		label: 'treatment',
		route: () => '/more/treatments',
		sheet: 'treatments',
		owns: { entity: 'doses', ownerOf: ({ treatmentId }) => treatmentId },
		// One that she has typed in again has a new id.
		sameAs: ({ name, startDate }) => `${foldName(name)}|${startDate}`,
		merge: { byEntry: { doseChanges: 'date', schedules: 'from', sideEffects: 'id' } },
	},
	doses: {
		hers: true,
		dated: true,
		schema: () => doseSchema,
		label: 'dose',
		route: dayRoute,
		sheet: 'doses',
		// One that is due at 00:30 can be ticked at 23:50.
		mayBeTomorrow: true,
	},
	trials: {
		hers: true,
		dated: false,
		schema: () => trialSchema,
		label: 'two-week trial',
		route: () => '/patterns',
	},
	appointments: {
		hers: true,
		dated: false,
		schema: () => appointmentSchema,
		label: 'appointment',
		route: () => '/more/appointments',
		merge: { notes: ['agreed'] },
	},
	savedQuestions: {
		hers: true,
		dated: false,
		schema: () => savedQuestionSchema,
		label: 'saved question',
		route: () => '/more/appointments',
	},
	checkUps: {
		hers: true,
		dated: true,
		schema: () => checkUpSchema,
		label: 'check-up',
		route: () => '/more/check-ups',
		merge: { byEntry: { intimate: true } },
	},
	measurements: {
		hers: true,
		dated: true,
		schema: () => measurementSchema.superRefine(checkPressure),
		label: 'measurement',
		route: () => '/more/measurements',
	},
	guideRuns: {
		hers: true,
		dated: true,
		schema: () => guideRunSchema,
		label: 'guide rating',
		route: () => '/more/guides',
	},
	finishedLessons: {
		hers: true,
		dated: false,
		schema: () => finishedLessonSchema,
		label: 'finished lesson',
		route: courseRoute,
	},
	courseAnswers: {
		hers: true,
		dated: false,
		schema: () => courseAnswerSchema,
		label: 'course answer',
		route: courseRoute,
		merge: { byEntry: { choices: true }, notes: ['text'], isAnswer: true },
	},
	botherRatings: {
		hers: true,
		dated: false,
		schema: () => botherRatingSchema,
		label: 'weekly rating',
		route: courseRoute,
	},
	savedNotes: {
		hers: true,
		dated: true,
		schema: () => savedNoteSchema,
		label: 'saved note',
		route: (note) => (note.answerId ? courseRoute() : dayRoute(note)),
	},
	imports: {
		hers: true,
		dated: false,
		schema: () => importSchema,
		label: 'import',
		route: () => '/more/import',
	},
	patterns: { hers: false, dated: false },
	forecasts: { hers: false, dated: false },
	chatMessages: { hers: false, dated: true },
	chatUsage: { hers: false, dated: true },
	reports: { hers: false, dated: true },
	purchases: { hers: false, dated: false },
};

const PROFILE = {
	hers: true,
	dated: false,
	schema: () => profileSchema,
	label: 'settings',
	route: () => '/more/settings',
	mustKnow: { stage: STAGES },
	serverFields: ['id', 'email', 'createdAt', 'tier', 'plusExpiresAt', 'reportCredits'],
	merge: {
		byEntry: { medicalContext: true, pastPeriods: true, hiddenFlags: true },
		follows: { stage: ['hasPeriods', 'lastPeriodDate'] },
		// The API promises a time under each of its fields' own names.
		namesEveryTime: true,
	},
};

// An entity from a later version. It is dated if its records have a date.
const UNKNOWN = { hers: true, schema: () => unknownRecordSchema, label: 'entry', route: () => '/more' };

export const HER_ENTITIES = Object.keys(ENTITIES).filter((entity) => ENTITIES[entity].hers);

/** What is known about an entity, the user or a name from a later version. */
export const aboutEntity = (entity) => (entity === 'user' ? PROFILE : (ENTITIES[entity] ?? UNKNOWN));

/** The latest `date` that a dated entity's record may have. */
export const latestDateOf = (entity, today) =>
	aboutEntity(entity).mayBeTomorrow ? addDays(today, 1) : today;

const DEFAULT_RULE = { ignoresDeletion: outlivesUndo };

export const mergeRuleOf = (entity) => ({ ...DEFAULT_RULE, ...aboutEntity(entity).merge });

// These share a page of sync, a backup or the phone's storage with the entities.
const OTHER_NAMES =
	/^(user|since|more|seen|serverTime|format|version|exportedAt|progress|unsynced|local|damaged|source|profile|skipped|remarks)$/;

export const isEntityName = (name) =>
	/^[a-z][a-zA-Z\d]{0,39}$/.test(name) && !OTHER_NAMES.test(name) && !(name in {});

/** The entities that an upload, a page or a backup has a list for, a later version's included. */
export const entitiesIn = (lists) =>
	Object.keys(lists).filter((name) => isEntityName(name) && Array.isArray(lists[name]));

export const herEntitiesIn = (lists) => entitiesIn(lists).filter((entity) => aboutEntity(entity).hers);
