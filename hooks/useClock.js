import { useEffect } from 'react';
import { create } from 'zustand';
import { onReturnToApp } from '@/device/lifecycle';
import { readClock } from '@/services/clock';

const MINUTE_MS = 60_000;

// One reading for the whole app, so that a heading and its contents always belong to one date.
const useClock = create(readClock);

export const useToday = () => useClock(({ today }) => today);

export const useTimeZone = () => useClock(({ timeZone }) => timeZone);

/** A value worked out from the clock, such as the hour. The screen redraws only when it changes. */
export const useClockValue = (select) => useClock(select);

/** Keeps the clock current: on each minute, and on each return to the app. */
export function useTickingClock() {
	useEffect(() => {
		let timer;
		function tick() {
			clearTimeout(timer);
			useClock.setState(readClock());
			timer = setTimeout(tick, MINUTE_MS - (Date.now() % MINUTE_MS));
		}
		tick();
		const stopListening = onReturnToApp(tick);
		return () => {
			clearTimeout(timer);
			stopListening();
		};
	}, []);
}
