import { widget } from '@/device/widget';
import { widgetTaps } from '@/device/widgetTaps';
import { clearNotifications } from '@/hooks/moment/scheduleNotifications';

/** Ends her notifications and signs the widget out. Without `erase`, its taps wait for her next sign-in. */
export async function clearMomentTraces({ userId, erase }) {
	await Promise.all([clearNotifications(), widget.redraw(), erase && widgetTaps.clear(userId)]);
}
