import { useWindowDimensions } from 'react-native';
import { createContext, use } from 'react';
import { FONTS, PALETTE } from '@/lib/palette';
import { useTextScale } from '@/lib/useTextScale';

export const PaletteContext = createContext(PALETTE.light);

/** The palette of the nearest PaletteScope, for props that take a colour and no class. */
export const useColors = () => use(PaletteContext);

const TONE_COLORS = {
	primary: { tint: 'accent', wave: 'sea' },
	destructive: { tint: 'period-tint' },
	warm: { bar: 'warm-bar' },
	other: { ink: 'muted-foreground', tint: 'muted', wave: 'border', bar: 'other-bar' },
};

/** The palette's name for the colour of a tone's words and icons. */
export const inkOf = (tone) => TONE_COLORS[tone]?.ink ?? tone;

/** A subject's colours: `ink` for words and icons, `tint` behind them, `wave` in drawings and `bar` in charts. */
export function toneOf(colors, tone) {
	const { tint = `${tone}-tint`, wave = `${tone}-wave`, bar = tone } = TONE_COLORS[tone] ?? {};
	return { ink: colors[inkOf(tone)], tint: colors[tint], wave: colors[wave], bar: colors[bar] };
}

export const useTone = (tone) => toneOf(useColors(), tone);

/** Whether her text is so large that tiles stack and drawings give way. */
export const useHasLargeText = () => useTextScale() > 1.25;

/** Whether the phone is so narrow that icons and drawings give way to words. */
export const useIsNarrow = () => useWindowDimensions().width < 360;

/** A palette in the form that the router's ThemeProvider takes. */
export function navigationTheme(colors) {
	const regular = { fontFamily: FONTS.regular, fontWeight: 'normal' };
	const strong = { fontFamily: FONTS.strong, fontWeight: 'normal' };
	return {
		dark: colors !== PALETTE.light,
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
