import { flagsOf } from '@evenkeel/core/diary/flags';
import { useMemo } from 'react';
import { useRecords } from '@/hooks/diary/useRecords';
import { useUser } from '@/hooks/diary/useUser';

/** The built-in flags and her triggers, the hidden ones too. They are loaded before any signed-in screen. */
export function useFlags() {
	const triggerDefs = useRecords('triggerDefs');
	const user = useUser();
	return useMemo(() => flagsOf({ triggerDefs, user }), [triggerDefs, user]);
}
