import { useProfileChange, useUser } from '@/hooks/diary/useUser';
import { useNotificationAccess } from '@/hooks/reminders/useNotificationAccess';
import { showFailure } from '@/lib/toast';

/** Her reminder time. It is kept whatever this phone allows, because her other phones share it. */
export function useReminder() {
	const { reminderTime } = useUser();
	const changeProfile = useProfileChange();
	const { access, ask } = useNotificationAccess();

	function setTime(time) {
		if (time !== null) ask().catch(showFailure);
		changeProfile({ reminderTime: time });
	}

	return { time: reminderTime, setTime, access };
}
