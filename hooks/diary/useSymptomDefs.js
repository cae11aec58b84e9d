import { byOrder } from '@evenkeel/core/diary/symptoms';
import { useMemo } from 'react';
import { useAccount } from '@/hooks/account/useAccount';
import { useRecords } from '@/hooks/diary/useRecords';
import { showFailure } from '@/lib/toast';

/** All her symptoms in order, the switched-off ones too. They are loaded before any signed-in screen. */
export function useSymptomDefs() {
	const symptomDefs = useRecords('symptomDefs');
	return useMemo(() => [...symptomDefs].sort(byOrder), [symptomDefs]);
}

export function useSymptomChange() {
	const { diary } = useAccount();
	return (symptomDef) => diary.save('symptomDefs', [symptomDef]).catch(showFailure);
}
