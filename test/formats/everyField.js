// A small diary that uses every field of every entity. `npm run freeze` names any that is missing.
import { addDays } from '@evenkeel/core/dates';
import { doseId } from '@evenkeel/core/treatments/doses';
import { aCheckIn, aCheckUp, afterOnboarding, anEpisode, aSymptom, aTrigger } from '../support/records.js';

const fatigue = aSymptom('Fatigue légère');
const stress = aTrigger('Stress');

export const aDose = (treatmentId, fields) => ({
	id: doseId(treatmentId, fields),
	treatmentId,
	status: 'taken',
	...fields,
});

export const PROFILE = {
	stage: 'perimenopause',
	hasPeriods: true,
	lastPeriodDate: '2026-10-20',
	pastPeriods: ['2026-08-14', '2026-09-22'],
	medicalContext: ['migraineWithAura', 'hysterectomy'],
	hysterectomyDate: '2026-11-27',
	birthYear: 1977,
	goal: 'sleep',
	hiddenFlags: ['caffeine'],
	reminderTime: '20:00',
	reviewOn: '2027-02-01',
	reviewedOn: '2026-11-15',
	nightScreen: true,
	sleepsFrom: '22:30',
	sleepsUntil: '06:30',
	courseOnToday: true,
	healthLinkOn: true,
	shareHistoryDefault: true,
	firstDayOfWeek: 1,
};

const checkIns = Array.from({ length: 10 }, (_, index) =>
	aCheckIn(addDays('2026-12-02', -index), {
		sleepQuality: index === 2 ? 4 : 2,
		sleepHours: 6.5,
		timesWoken: index % 4,
		moodTags: ['anxious'],
		symptoms: [{ symptomId: fatigue.id, severity: 1 + (index % 3) }],
		tracked: [fatigue.id, 'hot-flashes'],
		lateEvening: true,
		triggers: { [stress.id]: index % 2 === 0 },
		...(index > 6 && {
			period: true,
			flow: 'heavy',
			bleedExpected: true,
			note: 'Hot, then "cold"\n=and again',
		}),
	}),
);

const treatments = [
	{
		id: 'pack',
		name: 'Femoston',
		kind: 'hormone',
		startDate: '2026-07-01',
		stopDate: '2026-09-30',
		stopReason: 'Headaches',
		combinedDays: { first: 15, last: 28 },
		schedules: [{ from: '2026-07-01', rhythm: 'daily', times: ['08:00'] }],
	},
	{
		id: 'patch',
		name: 'Evorel',
		kind: 'hormone',
		medicineClass: 'oestrogen',
		form: 'patch',
		dose: '50 mcg',
		startDate: '2026-10-01',
		switchedFrom: 'pack',
		doseChanges: [{ date: '2026-11-15', dose: '75 mcg', reason: 'Still waking' }],
		sideEffects: [{ id: 'tender', name: 'Tender breasts', date: '2026-11-20' }],
		schedules: [{ from: '2026-10-01', rhythm: 'weekdays', weekdays: [1, 4], times: ['08:00'] }],
		scheduledOn: '2026-11-15',
		remind: true,
		remindByName: true,
		supply: { count: 8, perDose: 1, countedOn: '2026-11-15', countedAt: '2026-11-15T10:00:00.000Z' },
		testOn: '2027-01-10',
		testedOn: '2026-10-10',
	},
	{
		id: 'progesterone',
		name: 'Utrogestan',
		kind: 'hormone',
		startDate: '2026-10-01',
		schedules: [
			{ from: '2026-10-01', rhythm: 'monthly', first: 1, last: 12, times: ['22:00'] },
			{
				from: '2026-11-01',
				rhythm: 'cycle',
				length: 28,
				first: 15,
				last: 28,
				dayOne: '2026-11-05',
				times: ['22:00'],
			},
		],
	},
];

export const RECORDS = {
	symptomDefs: [...afterOnboarding().symptomDefs, fatigue],
	triggerDefs: [stress],
	checkIns,
	episodes: [
		anEpisode('2026-11-30T03:10Z', {
			source: 'widget',
			cooldownCompleted: true,
			cooldownCycles: 6,
			cooldownPauses: 1,
			afterRating: 2,
		}),
		anEpisode('2026-12-01T12:00Z', { type: 'anxiety', timeUnknown: true }),
	],
	treatments,
	doses: [
		aDose('patch', {
			date: '2026-11-30',
			time: '08:00',
			takenOn: '2026-12-01',
			takenTime: '07:15',
			tickedAt: '2026-12-01T07:15:00.000Z',
			site: 'leftHip',
		}),
		aDose('patch', { date: '2026-12-02', time: '19:05', extra: true }),
		aDose('progesterone', { date: '2026-11-29', time: '22:00', status: 'skipped' }),
	],
	trials: [
		{ id: 'break', flagId: 'lateEvening', outcomeId: 'roughNight', startDate: '2026-11-10', putAway: true },
	],
	appointments: [
		{
			id: 'review',
			day: '2026-11-15',
			time: '09:40',
			purpose: 'review',
			place: 'Dr Okafor',
			remind: true,
			concern: 'Sleep',
			preparedOn: '2026-11-13',
			agreed: 'A higher dose',
			nextReviewOn: '2027-02-01',
			notedOn: '2026-11-15',
		},
	],
	savedQuestions: [
		{ id: 'dose', text: 'Is this dose right?', savedAt: '2026-11-10T12:00:00.000Z', appointmentId: 'review' },
	],
	checkUps: [aCheckUp('2026-11-13', 1, { intimate: ['dryness'] })],
	measurements: [
		{
			id: 'first',
			date: '2026-11-13',
			enteredAt: '2026-11-13T09:00:00.000Z',
			systolic: 124,
			diastolic: 78,
			weightKg: 70.3,
			weightUnit: 'st',
		},
		{ id: 'mistaken', date: '2026-11-14', weightKg: 80 },
	],
	guideRuns: [
		{ id: 'run', guideId: 'anxiety', at: '2026-12-01T12:05:00.000Z', date: '2026-12-01', rating: 3 },
	],
	finishedLessons: [{ id: 'what-a-flash-is', finishedAt: '2026-11-28T20:00:00.000Z' }],
	courseAnswers: [
		{ id: 'costly-flashes', text: 'The ones in meetings' },
		{ id: 'flash-triggers', choices: ['warmRooms', 'rushing'] },
	],
	botherRatings: [{ id: '2026-11-28', ratedOn: '2026-11-28', rating: 4 }],
	savedNotes: [
		{ id: 'lost', date: '2026-12-01', text: 'From her other phone' },
		{ id: 'lost-answer', date: '2026-12-01', text: 'The ones at night', answerId: 'costly-flashes' },
	],
};

export const SPREADSHEET = 'Date,Mood,Headaches\n2026-10-05,4,severe';
