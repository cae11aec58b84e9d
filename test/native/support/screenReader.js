// What TalkBack and VoiceOver would make of a screen, from the props that reach its native views.
import { screen } from 'expo-router/testing-library';
import { AccessibilityInfo, Platform } from 'react-native';

const CONTROL_ROLES = ['button', 'link', 'checkbox', 'radio', 'switch', 'tab', 'adjustable', 'slider'];
const TOGGLE_ROLES = ['checkbox', 'radio', 'switch'];

// An aria- prop that React Native passes on unchanged does nothing, unless its native twin is there too.
const NATIVE_TWINS = {
	'aria-hidden': 'importantForAccessibility',
	'aria-label': 'accessibilityLabel',
	'aria-live': 'accessibilityLiveRegion',
	'aria-modal': 'accessibilityViewIsModal',
};
// Phones have no heading levels, and read a dialog's description where it stands.
const WEB_ONLY = ['aria-level', 'aria-describedby'];

const isText = (view) => typeof view === 'string';
const roleOf = ({ props }) => props.role ?? props.accessibilityRole;
const isField = ({ type }) => /Switch|TextInput/.test(type);
const isPressable = ({ props }) => props.accessible && Boolean(props.onResponderRelease);
const isControl = (view) => isField(view) || isPressable(view);

function isHidden({ type, props }) {
	// The navigators take a covered screen out of the window.
	if (type.startsWith('RNS')) return props['aria-hidden'];
	return Platform.OS === 'ios'
		? props.accessibilityElementsHidden
		: props.importantForAccessibility === 'no-hide-descendants';
}

const shownIn = (view) => (view.children ?? []).filter((child) => isText(child) || !isHidden(child));

const viewsIn = (view) => shownIn(view).flatMap((child) => (isText(child) ? [] : [child, ...viewsIn(child)]));

const nameOf = (view) =>
	isText(view) ? view : (view.props.accessibilityLabel ?? shownIn(view).map(nameOf).join(''));

const wasAnnounced = (view) =>
	AccessibilityInfo.announceForAccessibility.mock.calls.some(([words]) =>
		words.includes(nameOf(view).slice(0, 8)),
	);

function* faultsOf(view) {
	const { props } = view;
	const role = roleOf(view);
	const name = isField(view) ? (props.accessibilityLabel ?? '') : nameOf(view);

	for (const [prop, value] of Object.entries(props))
		if (prop.startsWith('aria-') && value && !WEB_ONLY.includes(prop) && !props[NATIVE_TWINS[prop]])
			yield `loses its ${prop}`;
	if ((isControl(view) || ['img', 'progressbar'].includes(role)) && !/[\p{L}\d]/u.test(name))
		yield 'has no name';
	if (props.accessible && /undefined|NaN|\[object/.test(name)) yield 'has a broken name';
	if (['img', 'progressbar'].includes(role) && !props.accessible) yield 'cannot be reached';
	if (props.accessible && viewsIn(view).some(isControl)) yield 'hides a control inside it';
	if (isPressable(view) && !isField(view)) {
		if (!CONTROL_ROLES.includes(role)) yield 'has no role';
		if (TOGGLE_ROLES.includes(role) && typeof props.accessibilityState?.checked !== 'boolean')
			yield 'does not say whether it is checked';
		if (role === 'tab' && typeof props.accessibilityState?.selected !== 'boolean')
			yield 'does not say whether it is selected';
	}
	const isLive = Platform.OS === 'android' && props.accessibilityLiveRegion;
	if (['alert', 'status'].includes(role) && name && !isLive && !wasAnnounced(view)) yield 'is not announced';
}

/** The names of the `headings`, `controls` and `liveRegions` in view, and a sentence for each of its `faults`. */
export function readScreen() {
	const views = viewsIn({ children: [screen.toJSON()].flat() });
	const namesOf = (test) => views.filter(test).map(nameOf);
	return {
		headings: namesOf((view) => ['heading', 'header'].includes(roleOf(view))),
		controls: namesOf(isControl),
		liveRegions: namesOf(({ props }) => props.accessibilityLiveRegion),
		faults: views.flatMap((view) =>
			[...faultsOf(view)].map(
				(fault) => `${roleOf(view) ?? view.type} "${nameOf(view).slice(0, 40)}" ${fault}`,
			),
		),
	};
}
