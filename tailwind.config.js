const { spacing } = require('tailwindcss/defaultTheme');
const { FONTS, PALETTE } = require('./lib/palette');

const variables = (colors) =>
	Object.fromEntries(Object.entries(colors).map(([name, value]) => [`--${name}`, value]));

// In pixels, so that a browser's larger text grows the words and not the gaps, as on a phone.
const fixedSpacing = Object.entries(spacing).map(([step, size]) => [
	step,
	size.endsWith('rem') ? `${parseFloat(size) * 16}px` : size,
]);

// On a phone these need Reanimated, which unused.config.js leaves out.
const MOTION = [
	'animation',
	'transitionDelay',
	'transitionDuration',
	'transitionProperty',
	'transitionTimingFunction',
];

// For these, Tailwind gives every element fifty variables, which a browser then works out. The app uses none.
const UNUSED_EFFECTS = [
	'backdropFilter',
	'borderSpacing',
	'boxShadow',
	'contain',
	'filter',
	'fontVariantNumeric',
	'gradientColorStops',
	'ringWidth',
	'scrollSnapType',
	'touchAction',
	'transform',
];

module.exports = {
	content: ['./app/**/*.jsx', './components/**/*.{js,jsx}'],
	presets: [require('nativewind/preset')],
	corePlugins: Object.fromEntries([...MOTION, ...UNUSED_EFFECTS].map((name) => [name, false])),
	theme: {
		spacing: Object.fromEntries(fixedSpacing),
		extend: {
			colors: Object.fromEntries(Object.keys(PALETTE.light).map((name) => [name, `var(--${name})`])),
			fontFamily: { sans: [FONTS.regular], strong: [FONTS.strong] },
			borderRadius: { sm: '6px', md: '10px', lg: '12px', xl: '16px', '2xl': '24px', '3xl': '24px' },
			maxWidth: { column: '640px' },
		},
	},
	plugins: [
		({ addBase }) =>
			addBase({
				':root': variables(PALETTE.light),
				'@media (prefers-color-scheme: dark)': { ':root': variables(PALETTE.dark) },
			}),
	],
};
