import { referenceTo } from '@evenkeel/core/patterns/findings';
import { WINDOWS } from '@evenkeel/core/patterns/rules';
import { router } from 'expo-router';

/** Opens a finding's sheet. A cycle link has no window, and is for whoever has the longest. */
export const openFinding = ({ id, window = WINDOWS.at(-1) }) =>
	router.navigate(`/pattern?days=${window}&which=${referenceTo({ id })}`);
