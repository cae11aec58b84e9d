import { ENTITIES, entitiesIn } from '../sync/entities.js';
import { mapListsInSteps } from './steps.js';

export const BACKUP_FORMAT = 'evenkeel-diary';

// Raise this only when an older app would misread the file. A new field or entity needs no new version.
export const BACKUP_VERSION = 1;

/** The start of a backup's text, up to its lists of records. */
export function backupOpening({ user, exportedAt }) {
	const header = { format: BACKUP_FORMAT, version: BACKUP_VERSION, exportedAt, user };
	const fields = Object.entries(header).map(([name, value]) => `"${name}":${JSON.stringify(value)}`);
	return `{\n${fields.join(',\n')}`;
}

/** The text of a backup, a record a line. `recordTexts` holds each entity's live records as JSON text. */
function backupText(header, recordTexts) {
	const lists = Object.keys({ ...ENTITIES, ...recordTexts }).map(
		(entity) => `,\n"${entity}":[\n${(recordTexts[entity] ?? []).join(',\n')}\n]`,
	);
	return `${backupOpening(header)}${lists.join('')}\n}\n`;
}

/** The job of writing a backup of `diary`, which holds `user` and a list for every entity. */
export function* writeBackup(diary, { now }) {
	const recordTexts = yield* mapListsInSteps(diary, entitiesIn(diary), (record) => JSON.stringify(record));
	return backupText({ user: diary.user, exportedAt: new Date(now).toISOString() }, recordTexts);
}
