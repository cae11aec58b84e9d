import { useEffect, useState } from 'react';
import { Keyboard, Platform, StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { create } from 'zustand';
import { Button } from '@/components/ui/button';
import { MeasuredView, View } from '@/components/ui/elements';
import { Icon } from '@/components/ui/icon';
import { measureZones } from '@/components/ui/keep-clear';
import { Text } from '@/components/ui/text';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { toastPlace } from '@/lib/toastPlace';

// Room for a header above, and for the tab bar below.
const BAR_ROOM = 68;
// Screens close, scroll and grow under a toast, and the keyboard opens, with no one event for all of them.
const RECHECK_MS = 200;
const AT_ONCE = { type: 'timing', duration: 0 };

const styles = StyleSheet.create({
	reach: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'box-none' },
});

const useLowerEdge = create(() => null);

/** Keeps a toast of `height` clear of the keyboard and of the controls that she needs next. */
function usePlacing(height) {
	const insets = useSafeAreaInsets();
	const screenBottom = useWindowDimensions().height - insets.bottom;
	useEffect(() => {
		let current;
		function place() {
			const keyboard = Keyboard.isVisible() ? Keyboard.metrics() : null;
			const floor = keyboard?.screenY ?? screenBottom - BAR_ROOM;
			current = toastPlace({
				zones: measureZones(),
				height,
				ceiling: insets.top + BAR_ROOM,
				floor,
				current,
				prefersTop: Boolean(keyboard),
			});
			useLowerEdge.setState(current);
		}
		if (height === null) return undefined;
		place();
		const timer = setInterval(place, RECHECK_MS);
		return () => clearInterval(timer);
	}, [height, insets.top, screenBottom]);
}

function Message({ type, text1, hide, props: { action } }) {
	const [height, setHeight] = useState(null);
	usePlacing(height);
	const isError = type === 'error';
	const act = () => {
		hide();
		action.onPress();
	};
	return (
		<MeasuredView
			className="w-full max-w-column px-4"
			onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
		>
			<View
				role={isError ? 'alert' : 'status'}
				style={{ boxShadow: '0 4px 20px rgba(0, 0, 0, 0.22)' }}
				className="flex-row flex-wrap items-center justify-end gap-x-3 rounded-xl border border-input bg-card pl-4 rises"
			>
				<Icon name={isError ? 'alert-circle' : 'check'} color={isError ? 'destructive' : 'primary'} />
				<Text className="min-w-36 flex-1 py-3.5 pr-3">{text1}</Text>
				{action && (
					<Button variant="ghost" onPress={act}>
						{action.label}
					</Button>
				)}
			</View>
		</MeasuredView>
	);
}

// The library leaves a hidden toast mounted, where a screen reader would still find its Undo.
const renderToast = (toast) => (toast.isVisible ? <Message {...toast} /> : null);

const CONFIG = { success: renderToast, error: renderToast };

export function Toaster() {
	const lowerEdge = useLowerEdge();
	// A phone slides it on a thread of its own. In a browser the library would redraw it for every frame.
	const isStill = useReducedMotion() || Platform.OS === 'web';
	return (
		<MeasuredView style={[styles.reach, { height: lowerEdge ?? '88%' }]}>
			<Toast
				config={CONFIG}
				position="bottom"
				bottomOffset={0}
				avoidKeyboard={false}
				animationConfig={isStill ? AT_ONCE : undefined}
			/>
		</MeasuredView>
	);
}
