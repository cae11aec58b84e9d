import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { profileSchema } from '../../schemas/user.js';
import { ENTITIES } from '../../sync/entities.js';
import { readDiaryFile } from '../readDiaryFile.js';

export const sample = (name) => readFileSync(new URL(`samples/${name}`, import.meta.url), 'utf8');

export const misread = (name) => readFileSync(new URL(`misread/${name}`, import.meta.url), 'utf8');

export const aDiary = (parts) => ({
	user: {
		id: 'her',
		email: 'her@example.com',
		...profileSchema.parse({ updatedAt: '2020-01-01T00:00:00Z' }),
	},
	...Object.fromEntries(Object.keys(ENTITIES).map((entity) => [entity, []])),
	...parts,
});

/** A file's check-ins by date, with only what is recorded. A tracked symptom appears as its name and severity. */
export function daysIn(text, options) {
	const { checkIns, symptomDefs } = readDiaryFile(text, options);
	const names = new Map(symptomDefs.map(({ id, name }) => [id, name]));
	return Object.fromEntries(
		checkIns.map(({ id, date, updatedAt, changedAt, deleted, sleepSource, symptoms, tracked, ...fields }) => {
			const recorded = Object.entries(fields).filter(([, value]) => value !== null && value.length !== 0);
			const severityOf = (trackedId) =>
				symptoms.find(({ symptomId }) => symptomId === trackedId)?.severity ?? 0;
			return [
				date,
				Object.fromEntries([...recorded, ...tracked.map((each) => [names.get(each), severityOf(each)])]),
			];
		}),
	);
}

export const skippedIn = (text) =>
	readDiaryFile(text).skipped.map(({ where, reason }) => `${where}: ${reason}`);

export const assertRefused = (text, code, message = /./) =>
	assert.throws(() => readDiaryFile(text), { code, message, isForHer: true });
