import { prepareSchema } from '@evenkeel/core/schemas/parseRecord';
import { useEffect } from 'react';

// After Today is drawn, and before she can have tapped.
const DELAY_MS = 500;

/** Gets the checks for her everyday entries ready while she reads Today. */
export function useReadyToSave() {
	useEffect(() => {
		const timer = setTimeout(() => ['checkIns', 'episodes'].forEach(prepareSchema), DELAY_MS);
		return () => clearTimeout(timer);
	}, []);
}
