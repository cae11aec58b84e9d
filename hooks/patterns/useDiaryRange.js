import { withEarlierTaps } from '@evenkeel/core/diary/days';
import { useMemo } from 'react';
import { useRecords } from '@/hooks/diary/useRecords';
import { useSymptomDefs } from '@/hooks/diary/useSymptomDefs';
import { useToday } from '@/hooks/useClock';

/** A range of her diary as core takes it, or undefined while it loads. Its episodes begin a little earlier. */
export function useDiaryRange(range) {
	const today = useToday();
	const checkIns = useRecords('checkIns', range);
	const episodes = useRecords('episodes', withEarlierTaps(range));
	const symptomDefs = useSymptomDefs();
	const triggerDefs = useRecords('triggerDefs');
	return useMemo(
		() => checkIns && episodes && { checkIns, episodes, symptomDefs, triggerDefs, today },
		[checkIns, episodes, symptomDefs, triggerDefs, today],
	);
}
