import { useEffect, useState } from 'react';
import { goBack } from '@/lib/goBack';

/** Closes a sheet one render after `close()`, by when its question about unsaved changes has stood down. */
export function useClosing(fallback) {
	const [isClosing, setIsClosing] = useState(false);
	useEffect(() => {
		if (isClosing) goBack(fallback);
	}, [isClosing, fallback]);
	return { isClosing, close: () => setIsClosing(true) };
}
