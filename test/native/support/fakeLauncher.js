import { AppRegistry } from 'react-native';

const PLACED = { widgetName: 'QuickLog', widgetId: 7, width: 240, height: 88 };

let drawing = null;

const propsIn = ({ type, props, children }, isRow = false) => [
	{ ...props, isRow },
	...children.flatMap((child) => propsIn(child, type === 'ListWidget')),
];

const valuesOf = (views, name) => views.map((props) => props[name]).filter(Boolean);

// On a phone so quick that RNWidget.java sets up a whole drawing in one millisecond, each plain button's
// PendingIntent cancels the one before. A list's rows share a template, which nothing cancels.
function workingButtons() {
	const buttons = drawing.filter((props) => props.clickAction);
	const lastPlain = buttons.findLast((props) => !props.isRow);
	return buttons.filter((props) => props.isRow || props === lastPlain);
}

/** react-native-android-widget's native module. */
export const androidWidgetModule = {
	getWidgetInfo: async (name) => (drawing && name === PLACED.widgetName ? [PLACED] : []),
	drawWidgetById({ light }) {
		drawing = propsIn(light);
	},
};

/** A home screen with the widget on it. It starts the task as RNWidgetProvider.java does. */
export async function placeWidget(register) {
	const registration = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation(() => {});
	register();
	const [, provideTask] = registration.mock.calls.findLast(([key]) => key === 'RNWidgetBackgroundTask');
	const run = (data) => provideTask()({ ...PLACED, ...data });

	/** What Android would hand to the task for a tap on a button, as it is drawn now. */
	function clickOn(clickAction) {
		const button = workingButtons().find((props) => props.clickAction === clickAction);
		if (!button) throw new Error(`The ${clickAction} button is dead.`);
		return {
			widgetAction: 'WIDGET_CLICK',
			clickAction,
			clickActionData: JSON.stringify(button.clickActionData),
		};
	}

	await run({ widgetAction: 'WIDGET_ADDED' });
	return {
		run,
		clickOn,
		texts: () => valuesOf(drawing, 'text'),
		labels: () => valuesOf(drawing, 'accessibilityLabel'),
		actions: () => valuesOf(workingButtons(), 'clickAction'),
	};
}
