import { useMemo } from 'react';
import { useRecords } from '@/hooks/diary/useRecords';
import { useSymptomDefs } from '@/hooks/diary/useSymptomDefs';
import { useToday } from '@/hooks/useClock';

/** A range of her diary as core takes it, or undefined while it loads. */
export function useDiaryRange(range) {
	const today = useToday();
	const checkIns = useRecords('checkIns', range);
	const episodes = useRecords('episodes', range);
	const symptomDefs = useSymptomDefs();
	return useMemo(
		() => checkIns && episodes && { checkIns, episodes, symptomDefs, today },
		[checkIns, episodes, symptomDefs, today],
	);
}
