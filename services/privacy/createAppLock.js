import { AppState } from 'react-native';
import Toast from 'react-native-toast-message';
import { createStore } from 'zustand/vanilla';
import { privacyChoices } from '@/device/privacyChoices';
import { screenLock } from '@/device/screenLock';

/** One account's app lock. Her choices are read with her diary, so that nothing shows before they are known. */
export function createAppLock(userId, savedChoices) {
	const state = createStore(() => ({ choices: savedChoices, isLocked: Boolean(savedChoices.lockKey) }));
	let isAsking = false;
	let asksOnReturn = false;

	async function ask(question) {
		if (isAsking) return null;
		isAsking = true;
		try {
			return await question();
		} finally {
			isAsking = false;
		}
	}

	const confirm = () => ask(() => screenLock.confirm(state.getState().choices.lockKey));

	async function unlock() {
		if (await confirm()) state.setState({ isLocked: false });
	}

	// If the phone will not ask unprompted, the lock screen's button still does.
	const offerUnlock = () => unlock().catch(() => {});

	async function choose(changes) {
		const choices = { ...state.getState().choices, ...changes };
		await privacyChoices.save(userId, choices);
		state.setState({ choices });
	}

	async function setLockOn(isOn) {
		const passed = await (isOn ? ask(screenLock.enrol) : confirm());
		if (!passed) return;
		state.setState({ isLocked: false });
		await choose({ lockKey: isOn ? passed : null });
	}

	function follow(appState) {
		if (appState === 'background' && state.getState().choices.lockKey) {
			// Android's passcode screen also sends the app to the background. Asking again would never end.
			asksOnReturn = !isAsking;
			Toast.hide();
			screenLock.closeOverlays();
			state.setState({ isLocked: true });
		} else if (appState === 'active' && asksOnReturn) {
			asksOnReturn = false;
			offerUnlock();
		}
	}

	/** Offers to unlock, then locks each time she leaves the app. Returns the function that stops it. */
	function start() {
		if (state.getState().isLocked) offerUnlock();
		const subscription = AppState.addEventListener('change', follow);
		return () => subscription.remove();
	}

	return { state, start, unlock, setLockOn, setCoverOn: (isCoverOn) => choose({ isCoverOn }) };
}
