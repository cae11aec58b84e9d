import { AppRegistry } from 'react-native';

const PLACED = { widgetName: 'QuickLog', widgetId: 7, width: 240, height: 88 };

let drawing = null;

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

// As Android shares out a width. It goes by the props that reach Java, since the library drops styles that a view lacks.
function widthsOf(children, { orientation, padding, separator }, width) {
	const inner = width - (padding ? padding.left + padding.right : 0);
	const asked = children.map(({ props }) =>
		props.width === 'match_parent' ? inner : Number(props.width) || 0,
	);
	if (orientation !== 'HORIZONTAL') return asked;
	const weights = children.map(({ props }) => props.weight ?? 0);
	const spare = inner - sum(asked) - (separator?.size ?? 0) * (children.length - 1);
	return asked.map((own, place) => own + (weights[place] && (spare * weights[place]) / sum(weights)));
}

function propsIn({ type, props, children }, width = PLACED.width, isRow = false) {
	// CollectionView.java throws this, and the whole widget stays undrawn.
	if (type === 'ListWidget' && width === 0) throw new Error('ListWidget width and height must be > 0');
	const widths = widthsOf(children, props, width);
	return [
		{ ...props, width, isRow },
		...children.flatMap((child, place) => propsIn(child, widths[place], type === 'ListWidget')),
	];
}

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
		buttonWidths: () => workingButtons().map(({ width }) => width),
		actions: () => valuesOf(workingButtons(), 'clickAction'),
	};
}
