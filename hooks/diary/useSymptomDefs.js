import { byOrder } from '@evenkeel/core/diary/symptoms';
import { useMemo } from 'react';
import { useRecords } from '@/hooks/diary/useRecords';

/** All her symptoms in order, the switched-off ones too. They are loaded before any signed-in screen. */
export function useSymptomDefs() {
	const symptomDefs = useRecords('symptomDefs');
	return useMemo(() => [...symptomDefs].sort(byOrder), [symptomDefs]);
}
