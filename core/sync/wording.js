import { EPISODE_TYPES } from '../diary/vocabulary.js';
import { capitalised, counted } from '../words.js';
import { aboutEntity } from './entities.js';

/** What she would call a change in the outbox. */
export function nameOfChange({ entity, record }) {
	const { label } = aboutEntity(entity);
	if (record.deleted) return `Deleted ${label}`;
	return record.name
		? `${capitalised(label)}: ${record.name}`
		: (EPISODE_TYPES[record.type] ?? capitalised(label));
}

/**
 * How sync stands, in her words. `failure` is the message of the last round, if it failed.
 * @returns {{ state: 'attention' | 'offline' | 'syncing' | 'done', title: string, detail: string }}
 */
export function describeSync({ waitingCount, refusedCount, isOnline, hasHistory, failure, isDateWrong }) {
	const waiting = waitingCount > 0 && `${counted(waitingCount, 'change is', 'changes are')} waiting`;

	if (refusedCount > 0) {
		const title = `${counted(refusedCount, 'change needs', 'changes need')} a look`;
		return { state: 'attention', title, detail: 'Saved on this phone, but not in your account.' };
	}
	if (!isOnline) {
		const detail = 'You are offline. What you log is saved on this phone, and syncs when you reconnect.';
		return { state: 'offline', title: waiting || 'Nothing is waiting', detail };
	}
	if (failure) return { state: 'attention', title: waiting || 'Could not sync', detail: failure };
	if (waiting) return { state: 'syncing', title: waiting, detail: 'Syncing now.' };
	if (!hasHistory)
		return { state: 'syncing', title: 'Fetching your diary', detail: 'The newest days come first.' };
	if (isDateWrong) {
		const detail = 'Until it is right, what you log may go on the wrong day.';
		return { state: 'attention', title: 'Check your phone’s date', detail };
	}
	return { state: 'done', title: 'Up to date', detail: 'Your diary is saved in your account.' };
}
