import { triggerNamed } from '@evenkeel/core/diary/flags';
import { IMPACTS, PHQ4 } from '@evenkeel/core/checkUps/questions';
import { blankCheckIn } from '@evenkeel/core/diary/checkIns';
import { DEFAULT_SYMPTOMS, symptomNamed } from '@evenkeel/core/diary/symptoms';

// Long ago, so that any edit in a test is newer.
const updatedAt = '2020-01-01T00:00:00.000Z';

export const aCheckIn = (date, fields) => ({
	...blankCheckIn(date),
	sleepQuality: 3,
	mood: 3,
	updatedAt,
	deleted: false,
	...fields,
});

export const anEpisode = (at, fields) => ({
	id: `episode-${at}`,
	type: 'hot_flash',
	at: new Date(at).toISOString(),
	date: at.slice(0, 10),
	source: 'app',
	cooldownCompleted: false,
	afterRating: null,
	updatedAt,
	deleted: false,
	...fields,
});

export const aSymptom = (name, fields) => ({ ...symptomNamed(name), updatedAt, deleted: false, ...fields });

export const aTrigger = (name) => ({ ...triggerNamed(name), updatedAt, deleted: false });

export const aTreatment = (name, fields) => ({
	id: name.toLowerCase(),
	name,
	kind: 'other',
	dose: null,
	startDate: fields?.schedules?.[0].from ?? '2026-11-01',
	stopDate: null,
	doseChanges: [],
	updatedAt,
	deleted: false,
	...fields,
});

/** A check-up that gives one `answer` to every question. */
export const aCheckUp = (date, answer, fields) => ({
	id: date,
	date,
	...Object.fromEntries(Object.keys({ ...IMPACTS, ...PHQ4.items }).map((name) => [name, answer])),
	updatedAt,
	...fields,
});

/** The upload that leaves an account as onboarding would. */
export const afterOnboarding = (profile) => ({
	user: { stage: 'perimenopause', hasPeriods: true, updatedAt, ...profile },
	symptomDefs: DEFAULT_SYMPTOMS.filter(({ suggested }) => suggested).map(({ name }) => aSymptom(name)),
});
