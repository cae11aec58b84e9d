import { useImperativeHandle, useRef } from 'react';
import { Platform, ScrollView, TextInput } from 'react-native';
import { View } from '@/components/ui/elements';

// Enough for a hint or an error under the field.
const ROOM_BELOW = 40;

/** Scrolls its content. When the keyboard shrinks it, the field that she is typing in stays in view. */
export function Scroller({ ref, className, children, ...props }) {
	const scroller = useRef(null);
	const content = useRef(null);
	useImperativeHandle(ref, () => scroller.current, []);

	function revealFocusedField({ nativeEvent: { layout } }) {
		TextInput.State.currentlyFocusedInput()?.measureLayout(content.current, (left, top, width, height) => {
			const y = Math.min(top, top + height + ROOM_BELOW - layout.height);
			scroller.current.scrollTo({ y: Math.max(y, 0) });
		});
	}

	return (
		<ScrollView
			ref={scroller}
			keyboardShouldPersistTaps="handled"
			contentContainerStyle={{ flexGrow: 1 }}
			// Android and browsers do this themselves.
			onLayout={Platform.OS === 'ios' ? revealFocusedField : undefined}
			{...props}
		>
			<View ref={content} className={className}>
				{children}
			</View>
		</ScrollView>
	);
}
