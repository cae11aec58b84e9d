import { getCalendars } from 'expo-localization';
import { act } from 'expo-router/testing-library';
import { AppState } from 'react-native';

/** Sets the phone's clock and zone. */
export function setClock(time, timeZone = 'UTC') {
	jest.useFakeTimers({ now: new Date(time) });
	getCalendars.mockReturnValue([{ timeZone, firstWeekday: 2 }]);
}

export const wait = (milliseconds) => act(() => jest.advanceTimersByTimeAsync(milliseconds));

/** Lets hooks that wait on one another finish. Each round lets React draw once. */
export async function settle() {
	for (let round = 0; round < 4; round += 1) await wait(10);
}

/** Tells every listener that the app has gone to the 'background', or is 'active' again. */
export function moveApp(state) {
	const { calls, results } = AppState.addEventListener.mock;
	const listening = calls.filter(
		([event], index) => event === 'change' && results[index].value.remove.mock.calls.length === 0,
	);
	return act(async () => listening.forEach(([, listener]) => listener(state)));
}
