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

// Each button that is busy with a tap: 'saving', then 'saved' or 'failed' for as long as the tick shows.
const outcomes = new Map();

const currentButtons = () => buttonsFace({ drawingId: newId(), outcomes });

async function currentFace() {
	// If storage cannot be read the buttons stay, so that a tap can say that it was not saved.
	const isSignedIn = await signedInAccount.read().then(Boolean, () => true);
	return isSignedIn ? currentButtons() : signInFace();
}

async function saveTap(type, drawingId) {
	// Android runs a task again if it was killed. The id comes from the button that she pressed,
	// which is drawn anew after every tap, so a second run names the same episode.
	const fields = { id: `${drawingId}-${type}`, type, source: 'widget' };
	const episode = episodeAt(Date.now(), phoneTimeZone(), fields);
	const userId = await signedInAccount.read();
	if (userId) await widgetTaps.add(userId, episode);
}

async function runTask({ widgetAction, clickAction: type, clickActionData, renderWidget }) {
	if (widgetAction === 'WIDGET_CLICK') {
		if (outcomes.has(type)) return;
		outcomes.set(type, 'saving');
		try {
			outcomes.set(
				type,
				await saveTap(type, clickActionData.drawingId).then(
					() => 'saved',
					() => 'failed',
				),
			);
			renderWidget(await currentFace());
			// Android may stop the app as soon as the task ends, so the wait belongs inside it.
			await new Promise((resolve) => setTimeout(resolve, TICK_MS));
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
