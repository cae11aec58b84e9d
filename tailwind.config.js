const { spacing } = require('tailwindcss/defaultTheme');
const { FONTS, PALETTE } = require('./lib/palette');

const variables = (colors) =>
	Object.fromEntries(Object.entries(colors).map(([name, value]) => [`--${name}`, value]));

// In pixels, so that a browser's larger text grows the words and not the gaps, as on a phone.
const fixedSpacing = Object.entries(spacing).map(([step, size]) => [
	step,
	size.endsWith('rem') ? `${parseFloat(size) * 16}px` : size,
]);

module.exports = {
	content: ['./app/**/*.jsx', './components/**/*.{js,jsx}'],
	presets: [require('nativewind/preset')],
	theme: {
		spacing: Object.fromEntries(fixedSpacing),
		extend: {
			colors: Object.fromEntries(Object.keys(PALETTE.light).map((name) => [name, `var(--${name})`])),
			fontFamily: { sans: [FONTS.regular], strong: [FONTS.strong] },
			borderRadius: { md: '6px', lg: '8px', xl: '10px' },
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
