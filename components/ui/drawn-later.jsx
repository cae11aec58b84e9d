import { useDeferredValue } from 'react';

/**
 * Draws its children straight after the rest of a new screen, so that her first screenful does not wait for them.
 * Nothing that she can tap may sit under it, or that would move.
 */
export function DrawnLater({ children }) {
	return useDeferredValue(true, false) ? children : null;
}
