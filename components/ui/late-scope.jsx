import { useFocusEffect } from 'expo-router';
import { vars } from 'nativewind';
import { View } from 'react-native';
import { create } from 'zustand';
import { IsLateContext, useColors } from '@/lib/theme';

const useLateScreensInView = create(() => 0);

function countWhileInView() {
	useLateScreensInView.setState((count) => count + 1);
	return () => useLateScreensInView.setState((count) => count - 1);
}

export const useIsLateInView = () => useLateScreensInView((count) => count > 0);

// The variables are set by day too, because NativeWind remounts a view that gains its first ones.
function Palette({ style, ...props }) {
	return <View style={[vars(useColors()), style]} {...props} />;
}

/** Gives a screen the 3 am colours, in both themes. */
export function LateScope({ children }) {
	useFocusEffect(countWhileInView);
	return (
		<IsLateContext value>
			<Palette className="flex-1">{children}</Palette>
		</IsLateContext>
	);
}

/** A view outside the screens, such as the tab bar, that takes the colours of the screen in view. */
export function MatchScreen(props) {
	return (
		<IsLateContext value={useIsLateInView()}>
			<Palette {...props} />
		</IsLateContext>
	);
}
