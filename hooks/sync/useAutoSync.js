import { DAY_MS } from '@evenkeel/core/dates';
import { LIMITS } from '@evenkeel/core/limits';
import { useEffect } from 'react';
import { checkInDraftName } from '@/constants/drafts';
import { onReturnToApp } from '@/device/lifecycle';
import { useAccount } from '@/hooks/account/useAccount';
import { useTimeZone } from '@/hooks/useClock';
import { useIsOnline } from '@/hooks/useIsOnline';
import { saveAnswerDrafts } from '@/services/course/openAnswer';

// By then its day is too long ago to add a check-in for.
const DRAFT_LIFE_MS = (LIMITS.backfillDays + 1) * DAY_MS;

// The zone is compared after a pull, because another phone may have changed it.
async function syncWithZone({ diary, sync }, timezone) {
	await sync.now();
	const [user] = await diary.read('user');
	if (user?.timezone !== timezone) await diary.updateProfile({ timezone });
}

// The server may have been updated since it refused them, or their day may have come.
async function retryRefused({ diary, sync }) {
	const refused = (await diary.outbox.list()).filter(({ unsynced }) => unsynced.refusal);
	if (refused.length > 0) await diary.outbox.retry(refused).then(sync.soon);
}

async function tidyDrafts({ diary }) {
	await saveAnswerDrafts(diary);
	await diary.local.forgetOlder(checkInDraftName(''), DRAFT_LIFE_MS);
}

/** Syncs at launch, on each return to the app and when the connection comes back. Stale drafts go at launch. */
export function useAutoSync() {
	const account = useAccount();
	const isOnline = useIsOnline();
	const timeZone = useTimeZone();

	useEffect(() => {
		if (!isOnline) return undefined;
		// A failure is retried with backoff, and Settings shows it.
		const catchUp = () => syncWithZone(account, timeZone).catch(() => {});
		catchUp();
		return onReturnToApp(catchUp);
	}, [account, isOnline, timeZone]);

	useEffect(() => {
		retryRefused(account).catch(() => {});
		tidyDrafts(account).catch(() => {});
	}, [account]);
}
