import { useState } from 'react';

/**
 * A value that is never undefined again once it has loaded: its first version stands in.
 * A new month starts loading at midnight, which must not take away a form and what she has typed in it.
 */
export function useOnceLoaded(value) {
	const [first, setFirst] = useState(value);
	if (value && !first) setFirst(value);
	return value ?? first;
}
