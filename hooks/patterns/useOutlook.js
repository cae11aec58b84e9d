import { rangeEnding } from '@evenkeel/core/dates';
import { outlookFor } from '@evenkeel/core/patterns/findings';
import { RECORD_DAYS, warningsAmong } from '@evenkeel/core/patterns/headsUp';
import { itemsIn } from '@evenkeel/core/patterns/items';
import { windowsFor } from '@evenkeel/core/patterns/rules';
import { useDeferredValue, useMemo } from 'react';
import { useAccount } from '@/hooks/account/useAccount';
import { useHasPlus } from '@/hooks/diary/useUser';
import { useDiaryRange } from '@/hooks/patterns/useDiaryRange';
import { useToday } from '@/hooks/useClock';
import { isSameList } from '@/store/selectRecords';

// Today's cards and the reminders all ask for the same outlook, so the latest is kept while she is signed in.
const latestOutlooks = new WeakMap();

function sharedOutlook(account, diary, hasPlus) {
	const { today, symptomDefs, triggerDefs, checkIns, episodes } = diary;
	const inputs = [hasPlus, today].concat(symptomDefs, triggerDefs, checkIns, episodes);
	const latest = latestOutlooks.get(account);
	if (latest && isSameList(latest.inputs, inputs)) return latest.outlook;

	const outlook = outlookFor(diary, hasPlus);
	latestOutlooks.set(account, { inputs, outlook });
	return outlook;
}

/**
 * The `{ findings, headsUp }` of her tier, or undefined while they load.
 * The free tier reads past its week only when there is a heads-up, whose record needs it.
 */
export function useOutlook() {
	const account = useAccount();
	const today = useToday();
	const hasPlus = useHasPlus();
	const window = windowsFor(hasPlus).at(-1);
	const recent = useDiaryRange(rangeEnding(today, window));
	const needsRecord = useMemo(
		() => recent && window < RECORD_DAYS && warningsAmong(itemsIn(recent, window)).length > 0,
		[recent, window],
	);
	const loaded = useDiaryRange(rangeEnding(today, needsRecord ? RECORD_DAYS : window));
	// Deferred, so that what she has just logged shows before it is analysed.
	const diary = useDeferredValue(loaded);
	const isForPlus = useDeferredValue(hasPlus);
	return useMemo(() => diary && sharedOutlook(account, diary, isForPlus), [account, diary, isForPlus]);
}
