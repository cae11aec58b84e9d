import { useState } from 'react';
import { sleepSource } from '@/device/sleepSource';
import { useProfileChange, useUser } from '@/hooks/diary/useUser';
import { useDeviceAccess } from '@/hooks/useDeviceAccess';
import { showFailure } from '@/lib/toast';

/**
 * The link to her health store. Her phones share the switch and each has its own permission,
 * so only she turns it off. `refusal` explains why this phone cannot read her sleep.
 */
export function useHealthLink() {
	const { healthLinkOn } = useUser();
	const changeProfile = useProfileChange();
	const { access, request } = useDeviceAccess('sleep', sleepSource);
	const [wasRefused, setWasRefused] = useState(false);

	async function setIsOn(isOn) {
		const isRefused = isOn && (await request()) !== 'granted';
		setWasRefused(isRefused);
		if (!isRefused && isOn !== healthLinkOn) await changeProfile({ healthLinkOn: isOn });
	}

	return {
		storeName: sleepSource.name,
		isOn: healthLinkOn,
		setIsOn,
		access,
		refusal: sleepSource.help[access],
		wasRefused,
		openSettings: () => sleepSource.openSettings().catch(showFailure),
	};
}
