import { vars } from 'nativewind';
import { View } from '@/components/ui/elements';
import { PALETTE } from '@/lib/palette';
import { PaletteContext, useColors } from '@/lib/theme';
import { useColorScheme } from '@/lib/useColorScheme';

/** Gives colour classes the palette in force. A dialog needs it, because a browser draws that outside the app. */
export function PaletteView(props) {
	// They are set by day too, because NativeWind remounts a view that gains its first variables.
	return <View style={vars(useColors())} {...props} />;
}

/** Gives everything inside it the palette called `name`, in both themes. With no name it follows the phone. */
export function PaletteScope({ name, ...props }) {
	const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
	return (
		<PaletteContext value={PALETTE[name ?? scheme]}>
			<PaletteView {...props} />
		</PaletteContext>
	);
}
