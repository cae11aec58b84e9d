import { vars } from 'nativewind';
import { View } from 'react-native';
import { PaletteContext, useColors } from '@/lib/theme';

/** Gives colour classes the palette in force. A dialog needs it, because a browser draws that outside the app. */
export function PaletteView({ style, ...props }) {
	// They are set by day too, because NativeWind remounts a view that gains its first variables.
	return <View style={[vars(useColors()), style]} {...props} />;
}

/** Gives everything inside it the palette called `name`, in both themes. Null follows the phone. */
export function PaletteScope({ name, ...props }) {
	return (
		<PaletteContext value={name}>
			<PaletteView {...props} />
		</PaletteContext>
	);
}
