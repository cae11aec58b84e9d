import { widgetTaps } from '@/device/widgetTaps';

/**
 * Moves the widget's waiting taps into her diary. It is safe on any platform, and to stop and run again:
 * a tap is dropped only once the diary holds it, and never overwrites an episode that she has changed.
 */
export async function collectWidgetTaps(diary) {
	const taps = await widgetTaps.list(diary.userId);
	if (taps.length === 0) return;
	await diary.edit('episodes', taps, (stored, tap) => (stored ? null : tap));
	await widgetTaps.remove(diary.userId, taps);
}
