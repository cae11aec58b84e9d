import { rangeEnding } from '@evenkeel/core/dates';
import { headsUpFor, patternsForTier } from '@evenkeel/core/patterns/headsUp';
import { windowsFor } from '@evenkeel/core/patterns/rules';
import { useMemo } from 'react';
import { useAccount } from '@/hooks/account/useAccount';
import { useHasPlus } from '@/hooks/diary/useUser';
import { useDiaryRange } from '@/hooks/patterns/useDiaryRange';
import { useToday } from '@/hooks/useClock';

// Today's cards and the reminders all ask for the same outlook, so the latest is kept while she is signed in.
const latestOutlooks = new WeakMap();

const isSameList = (a, b) => a.length === b.length && a.every((item, index) => item === b[index]);

function sharedOutlook(account, diary, hasPlus) {
	const inputs = [hasPlus, diary.today].concat(diary.symptomDefs, diary.checkIns, diary.episodes);
	const latest = latestOutlooks.get(account);
	if (latest && isSameList(latest.inputs, inputs)) return latest.outlook;

	const patterns = patternsForTier(diary, hasPlus);
	const outlook = { patterns, headsUp: headsUpFor(diary, patterns) };
	latestOutlooks.set(account, { inputs, outlook });
	return outlook;
}

/** The `{ patterns, headsUp }` of her tier, or undefined while they load. */
export function useOutlook() {
	const account = useAccount();
	const hasPlus = useHasPlus();
	const diary = useDiaryRange(rangeEnding(useToday(), windowsFor(hasPlus).at(-1)));
	return useMemo(() => diary && sharedOutlook(account, diary, hasPlus), [account, diary, hasPlus]);
}
