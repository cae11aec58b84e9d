import { memo, useLayoutEffect } from 'react';

/**
 * One line of Today's list. `useValue(today)` returns what the card has to say, or nothing (or an empty list)
 * when it should take no room. `Card` gets that as `value`, with `today`. `kind` is one of arrangeCards' kinds.
 */
export function todayCard(id, kind, useValue, Card) {
	function Slot({ today, isShown, onPresence }) {
		'use no memo';
		const value = useValue(today);
		const isPresent = Array.isArray(value) ? value.length > 0 : Boolean(value);
		useLayoutEffect(() => onPresence(id, isPresent), [isPresent, onPresence]);
		return isPresent && isShown ? <Card value={value} today={today} /> : null;
	}
	return { id, kind, Slot: memo(Slot) };
}
