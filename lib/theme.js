import { FONTS, PALETTE } from '@/lib/palette';
import { useColorScheme } from '@/lib/useColorScheme';

/** The current palette, for props that take a colour and no class. */
export const useColors = () => PALETTE[useColorScheme() === 'dark' ? 'dark' : 'light'];

/** A palette in the form that the router's ThemeProvider takes. */
export function navigationTheme(colors) {
	const regular = { fontFamily: FONTS.regular, fontWeight: 'normal' };
	const strong = { fontFamily: FONTS.strong, fontWeight: 'normal' };
	return {
		dark: colors === PALETTE.dark,
		fonts: { regular, medium: strong, bold: strong, heavy: strong },
		colors: {
			primary: colors.primary,
			background: colors.background,
			card: colors.background,
			text: colors.foreground,
			border: colors.border,
			notification: colors.destructive,
		},
	};
}
