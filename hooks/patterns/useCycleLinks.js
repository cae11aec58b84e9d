import { CYCLE_PATTERN_DAYS, findCyclePatterns } from '@evenkeel/core/cycles/findCyclePatterns';
import { rangeEnding } from '@evenkeel/core/dates';
import { useDeferredValue, useMemo } from 'react';
import { useRecords } from '@/hooks/diary/useRecords';
import { useSymptomDefs } from '@/hooks/diary/useSymptomDefs';
import { useUser } from '@/hooks/diary/useUser';
import { useToday } from '@/hooks/useClock';

const NONE = { links: [] };

/** Her cycle `links` and the `diary` behind them, or undefined while they load. Unless wanted, the year stays on disk. */
export function useCycleLinks(isWanted = true) {
	const today = useToday();
	const user = useUser();
	const symptomDefs = useSymptomDefs();
	const treatments = useRecords('treatments');
	const loaded = useRecords('checkIns', rangeEnding(today, isWanted ? CYCLE_PATTERN_DAYS : 1));
	const checkIns = useDeferredValue(isWanted ? loaded : undefined);
	return useMemo(() => {
		if (!isWanted) return NONE;
		const diary = checkIns && treatments && { checkIns, symptomDefs, treatments, user, today };
		return diary && { diary, links: findCyclePatterns(diary) };
	}, [isWanted, checkIns, symptomDefs, treatments, user, today]);
}
