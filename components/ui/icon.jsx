import Feather from '@expo/vector-icons/Feather';
import Svg, { Path } from 'react-native-svg';
import { Text, View } from '@/components/ui/elements';
import { useColors } from '@/lib/theme';

// What Feather lacks, drawn on its 24-point grid.
const OWN_ICONS = {
	glass: 'M7 2h10l.6 6.4a5.6 5.6 0 1 1-11.2 0zM6.6 8h10.8M12 14.5V22M8 22h8',
	pill: 'M10.5 20.5l10-10a4.95 4.95 0 0 0-7-7l-10 10a4.95 4.95 0 0 0 7 7zM8.5 8.5l7 7',
	patch: 'M8 3h8a5 5 0 0 1 5 5v6l-7 7H8a5 5 0 0 1-5-5V8a5 5 0 0 1 5-5zM21 14h-3a4 4 0 0 0-4 4v3',
	joint:
		'M9 2v3.5A2.6 2.6 0 1 0 12 9.5a2.6 2.6 0 1 0 3-4V2M9 22v-3.5a2.6 2.6 0 1 1 3-4 2.6 2.6 0 1 1 3 4V22M2 12h2M20 12h2',
	spiral: 'M11 12a1.5 1.5 0 0 1 3 0 3.75 3.75 0 0 1-7.5 0 6 6 0 0 1 12 0 8.25 8.25 0 0 1-16.5 0',
	flame: 'M12 2c1 4.5 7 7 7 13a7 7 0 0 1-14 0c0-2 1-4 2.5-5.5.5 1.5 1 2.5 2.5 3C9.5 9 9.5 5 12 2z',
	waves: 'M2 6q2.5-3 5 0t5 0 5 0 5 0M2 12q2.5-3 5 0t5 0 5 0 5 0M2 18q2.5-3 5 0t5 0 5 0 5 0',
	weight: 'M3 9v6M7 6v12M17 6v12M21 9v6M7 12h10',
};

/** Decoration, hidden from screen readers. `color` is a name in the palette. */
export function Icon({ name, size = 20, color = 'primary' }) {
	const ink = useColors()[color];
	if (!OWN_ICONS[name]) {
		// The shell has loaded the font, which Feather's own component would check for every icon.
		return (
			<Text
				aria-hidden
				allowFontScaling={false}
				className="web:select-none"
				style={{ fontFamily: Feather.getFontFamily(), fontSize: size, color: ink }}
			>
				{String.fromCodePoint(Feather.glyphMap[name] ?? Feather.glyphMap.circle)}
			</Text>
		);
	}
	return (
		<View aria-hidden>
			<Svg width={size} height={size} viewBox="0 0 24 24">
				<Path
					d={OWN_ICONS[name]}
					fill="none"
					stroke={ink}
					strokeWidth={2}
					strokeLinecap="round"
					strokeLinejoin="round"
				/>
			</Svg>
		</View>
	);
}
