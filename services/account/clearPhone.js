import { files } from '@/device/files';
import { privacyChoices } from '@/device/privacyChoices';
import { widget } from '@/device/widget';
import { widgetTaps } from '@/device/widgetTaps';
import { queryClient } from '@/services/queryClient';
import { clearNotifications } from '@/services/reminders/scheduleNotifications';

/** Removes what an account leaves outside its diary. Without `erase`, widget taps wait for her next sign-in. */
export async function clearPhone({ userId, erase }) {
	queryClient.clear();
	await Promise.all([
		files.clear(),
		clearNotifications(),
		widget.redraw(),
		erase && widgetTaps.clear(userId),
		erase && privacyChoices.clear(userId),
	]);
}
