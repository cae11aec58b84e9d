import { notifier } from '@/device/notifier';
import { useAccount } from '@/hooks/account/useAccount';
import { useDeviceAccess } from '@/hooks/useDeviceAccess';
import { showFailure } from '@/lib/toast';

const HAS_ASKED = 'hasAskedToNotify';

/** This phone's permission to notify her. `askOnce` does nothing if she has been asked here before. */
export function useNotificationAccess() {
	const { diary } = useAccount();
	const { access, request } = useDeviceAccess('notifications', notifier);

	async function ask() {
		await diary.local.set(HAS_ASKED, true);
		await request();
	}

	async function askOnce() {
		if (!(await diary.local.get(HAS_ASKED))) await ask();
	}

	const allow = () => (access === 'askable' ? ask() : notifier.openSettings()).catch(showFailure);
	return { access, ask, askOnce, allow };
}

/** Whether she has switched off dose reminders, or the others, in the phone's settings. */
export function useIsMuted({ isDose }) {
	const name = isDose ? 'dosesMuted' : 'remindersMuted';
	return useDeviceAccess(name, { access: () => notifier.isMuted({ isDose }) }).access;
}
