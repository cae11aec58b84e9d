import { localDate } from '@evenkeel/core/dates';
import { findOrCreateUser } from '@evenkeel/server/db/users';
import { push } from '@evenkeel/server/sync/push';
import { sampleDiary } from './sample-diary.js';
import { onNightShifts } from './women/nights.js';
import { onAPatch } from './women/patch.js';
import { onTamoxifen } from './women/tamoxifen.js';

export const SAMPLE_EMAIL = 'sample@evenkeel.test';

export const SAMPLE_ACCOUNTS = {
	[SAMPLE_EMAIL]: { about: 'six months of perimenopause', diaryUpTo: sampleDiary },
	'patch@evenkeel.test': { about: '48, on a patch with cyclical progesterone', diaryUpTo: onAPatch },
	'tamoxifen@evenkeel.test': { about: '52, on tamoxifen, with symptoms every day', diaryUpTo: onTamoxifen },
	'nights@evenkeel.test': {
		about: '44, on night shifts, with migraine before irregular periods',
		diaryUpTo: onNightShifts,
	},
};

/** Gives a sample account its diary, unless it already has one. */
export async function seedSampleAccount(services, email = SAMPLE_EMAIL) {
	const user = await findOrCreateUser(services.db, email, services.now());
	if (user.stamp > 0) return;
	const today = localDate(services.now(), Intl.DateTimeFormat().resolvedOptions().timeZone);
	await push(services, user.id, SAMPLE_ACCOUNTS[email].diaryUpTo(today));
}
