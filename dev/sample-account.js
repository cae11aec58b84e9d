import { localDate } from '@evenkeel/core/dates';
import { findOrCreateUser } from '@evenkeel/server/db/users';
import { push } from '@evenkeel/server/sync/push';
import { sampleDiary } from './sample-diary.js';

export const SAMPLE_EMAIL = 'sample@evenkeel.test';

/** Gives the sample account its diary, unless it already has one. */
export async function seedSampleAccount(services) {
	const user = await findOrCreateUser(services.db, SAMPLE_EMAIL, services.now());
	if (user.stamp > 0) return;
	const today = localDate(services.now(), Intl.DateTimeFormat().resolvedOptions().timeZone);
	await push(services, user.id, sampleDiary(today));
}
