// What the three phones can answer. Each question reads its answer from a record, and can give a new one.
import { blankCheckIn } from '@evenkeel/core/diary/checkIns';
import { anEpisode, aSymptom } from '../support/records.js';

const field = (name, values) => ({
	name,
	values,
	read: (record) => record[name],
	give: (record, value) => ({ [name]: value }),
});

const member = (list, name) => ({
	name: `${list}.${name}`,
	values: [true, false],
	read: (record) => record[list].includes(name),
	give: (record, isIn) => ({
		[list]: [...record[list].filter((each) => each !== name), ...(isIn ? [name] : [])],
	}),
});

const entry = (list, [key, id], rating) => ({
	name: `${list}.${id}`,
	values: [null, 1, 2, 3],
	read: (record) => record[list]?.find((each) => each[key] === id)?.[rating],
	give: (record, value) => ({
		[list]: [
			...(record[list] ?? []).filter((each) => each[key] !== id),
			...(value ? [{ [key]: id, [rating]: value }] : []),
		],
	}),
});

const trigger = (id) => ({
	name: `triggers.${id}`,
	values: [true],
	read: (record) => record.triggers?.[id],
	give: (record) => ({ triggers: { ...record.triggers, [id]: !record.triggers?.[id] } }),
});

const bleeding = {
	name: 'bleeding',
	values: [null, 'light', 'heavy'],
	read: ({ period, flow }) => (period || flow) && `${period} ${flow}`,
	give: (record, flow) => ({ period: Boolean(flow), flow }),
};

let noteCount = 0;
const note = {
	...field('note', [false, true, true]),
	give: (record, writes) => ({ note: writes ? `Note ${noteCount++}.` : null }),
};

const later = (question) => ({ ...question, isNew: true });

const CHECK_IN = [
	field('mood', [1, 2, 3, 4, 5]),
	field('alcohol', [true, false]),
	bleeding,
	note,
	note,
	member('moodTags', 'calm'),
	...['headache', 'itching'].map((id) => entry('symptoms', ['symptomId', id], 'severity')),
	...['stress', 'sugar'].map(trigger),
	later(field('energy', [1, 2, 3])),
	later(member('moodTags', 'tearful')),
	...['hip', 'knee'].map((place) => later(entry('pains', ['place', place], 'level'))),
];

const unsaved = ({ updatedAt, ...record }) => record;

/** Few records, in two months, so that phones often collide. */
export const TARGETS = [
	...['2026-10-31', '2026-11-01', '2026-11-01'].map((date) => ({
		entity: 'checkIns',
		blank: blankCheckIn(date),
		questions: CHECK_IN,
	})),
	{
		entity: 'episodes',
		blank: unsaved(anEpisode('2026-11-01T03:00Z')),
		questions: [field('afterRating', [1, 2, 3]), field('cooldownPauses', [1, 2])],
	},
	{
		entity: 'symptomDefs',
		blank: unsaved(aSymptom('Itching')),
		questions: [field('order', [1, 2, 3]), field('name', ['Itch', 'Itchy skin'])],
	},
	{
		entity: 'treatments',
		blank: { id: 'patch', name: 'Patch', startDate: '2026-01-01', doseChanges: [] },
		questions: ['2026-03-01', '2026-02-01'].map((date) => ({
			...entry('doseChanges', ['date', date], 'dose'),
			values: [null, '25', '50'],
		})),
	},
	later({
		entity: 'walks',
		blank: { id: 'walk', date: '2026-11-01', place: 'Park', minutes: 5 },
		questions: [field('minutes', [10, 20]), field('place', ['Hill', 'Beach'])],
	}),
	{
		entity: 'user',
		questions: [
			field('stage', ['perimenopause', 'menopause', 'not_sure']),
			field('reminderTime', ['08:00', '20:00', null]),
			member('medicalContext', 'hysterectomy'),
			later(member('medicalContext', 'endometriosis')),
		],
	},
];
