import { episodeAt } from '@evenkeel/core/episodes/episodeAt';
import { TurboModuleRegistry } from 'react-native';
import {
	registerWidgetTaskHandler,
	requestPinWidget,
	requestWidgetUpdate,
} from 'react-native-android-widget';
import { newId } from '@/device/ids';
import { phoneTimeZone } from '@/device/locale';
import { signedInAccount } from '@/device/signedInAccount';
import { buttonsFace, signInFace } from '@/device/widgetFaces';
import { widgetTaps } from '@/device/widgetTaps';

// As app.config.js names it.
const widgetName = 'QuickLog';
const TICK_MS = 2000;
const REPEAT_MS = 60_000;

// Each button that is busy with a tap: 'saving', then 'saved' or 'failed' for as long as the tick shows.
const outcomes = new Map();

const currentButtons = () => buttonsFace({ drawingId: newId(), outcomes });

async function currentFace() {
	// If storage cannot be read the buttons stay, so that a tap can say that it was not saved.
	const isSignedIn = await signedInAccount.read().then(Boolean, () => true);
	return isSignedIn ? currentButtons() : signInFace();
}

/**
 * Android runs a task again if it was killed. The id comes from the button that she pressed, which is drawn anew
 * after every tap, so a second run names the same episode. But a redraw can fail without a word, so a button
 * whose task finished a while ago has been pressed again.
 */
async function tapId(userId, type, drawingId) {
	const last = await widgetTaps.lastFinished(userId, type);
	const isPressedAgain = last?.drawingId === drawingId && Math.abs(Date.now() - last.at) > REPEAT_MS;
	return isPressedAgain ? `${drawingId}-${type}-${last.at}` : `${drawingId}-${type}`;
}

async function saveTap(type, drawingId) {
	const at = Date.now();
	const userId = await signedInAccount.read();
	if (!userId) return;
	const fields = { id: await tapId(userId, type, drawingId), type, source: 'widget' };
	await widgetTaps.add(userId, episodeAt(at, phoneTimeZone(), fields));
}

async function finishTap(type, drawingId) {
	const userId = await signedInAccount.read();
	if (userId) await widgetTaps.markFinished(userId, type, { drawingId, at: Date.now() });
}

async function runTask({ widgetAction, clickAction: type, clickActionData, renderWidget }) {
	if (widgetAction === 'WIDGET_CLICK') {
		if (outcomes.has(type)) return;
		const { drawingId } = clickActionData;
		outcomes.set(type, 'saving');
		try {
			outcomes.set(
				type,
				await saveTap(type, drawingId).then(
					() => 'saved',
					() => 'failed',
				),
			);
			renderWidget(await currentFace());
			// Android may stop the app as soon as the task ends, so the wait belongs inside it.
			await new Promise((resolve) => setTimeout(resolve, TICK_MS));
			// The tick must clear on a full phone too.
			await finishTap(type, drawingId).catch(() => {});
		} finally {
			outcomes.delete(type);
		}
	}
	renderWidget(await currentFace());
}

// False in Expo Go, which lacks the native module.
const isAvailable = Boolean(TurboModuleRegistry.get('AndroidWidget'));

export const widget = {
	isAvailable,
	register: () => registerWidgetTaskHandler(runTask),

	/** Draws every placed widget again, as after a sign-in or a sign-out. */
	async redraw() {
		if (isAvailable) await requestWidgetUpdate({ widgetName, renderWidget: currentFace });
	},

	/** Asks the launcher to offer the widget. Resolves to false on a launcher that cannot. */
	offerToAdd: () => requestPinWidget({ widgetName }),
};
