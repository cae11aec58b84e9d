import { AppRegistry } from 'react-native';

const PLACED = { widgetName: 'QuickLog', widgetId: 7, width: 240, height: 88 };

let drawing = null;

// `column` is a view's place in the row that holds it.
const propsIn = ({ props, children }, column = 0) => [
	{ ...props, column },
	...children.flatMap((child, index) => propsIn(child, props.orientation === 'HORIZONTAL' ? index : column)),
];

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
	function clickOn(type) {
		const { clickAction, clickActionData } = drawing.find((props) => props.clickAction === type);
		return { widgetAction: 'WIDGET_CLICK', clickAction, clickActionData: JSON.stringify(clickActionData) };
	}

	await run({ widgetAction: 'WIDGET_ADDED' });
	const valuesOf = (views, name) => views.map((props) => props[name]).filter(Boolean);
	return {
		run,
		clickOn,
		/** From left to right. */
		texts: () =>
			valuesOf(
				[...drawing].sort((a, b) => a.column - b.column),
				'text',
			),
		/** In the order in which RNWidget.java wires them. */
		actions: () => valuesOf(drawing, 'clickAction'),
	};
}
