import { useFocusEffect } from 'expo-router';
import { onHidingApp, onReturnToApp } from '@/device/lifecycle';
import { goBack } from '@/lib/goBack';

const STALE_MS = 30 * 60_000;

function closeAfterLongAbsence() {
	let hiddenAt = null;
	const stops = [
		onHidingApp(() => (hiddenAt = Date.now())),
		onReturnToApp(() => {
			if (hiddenAt !== null && Date.now() - hiddenAt > STALE_MS) goBack();
			hiddenAt = null;
		}),
	];
	return () => stops.forEach((stop) => stop());
}

/** Closes a guide that she fell asleep over, so that it is not in her way at the next waking. */
export const useClosingWhenStale = () => useFocusEffect(closeAfterLongAbsence);
