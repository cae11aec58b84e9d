// Every colour in the app. Tailwind's classes, navigation and the calendar all read it from here.
const PALETTE = {
	light: {
		background: '#F2F2F7',
		card: '#FFFFFF',
		foreground: '#1C1C1E',
		muted: '#E5E5EA',
		'muted-foreground': '#5E5E63',
		border: '#D8D8DD',
		input: '#85858B',
		primary: '#0060C7',
		'primary-foreground': '#FFFFFF',
		accent: '#DFECFB',
		destructive: '#C4221A',
		notice: '#FCF0D8',
		'notice-foreground': '#7A4B00',
		period: '#B8305F',
		glow: '#CFE3FA',
		sun: '#FFDE9E',
		moon: '#FFFFFF',
	},
	dark: {
		background: '#1C1C1E',
		card: '#2C2C2E',
		foreground: '#FFFFFF',
		muted: '#3A3A3C',
		'muted-foreground': '#AEAEB2',
		border: '#3A3A3C',
		input: '#7C7C82',
		primary: '#64B5FF',
		'primary-foreground': '#1C1C1E',
		accent: '#22364B',
		destructive: '#FF8078',
		notice: '#3A3020',
		'notice-foreground': '#F5C77E',
		period: '#FF9BBD',
		glow: '#1B3350',
		sun: '#C99B4E',
		moon: '#4A5F7A',
	},
};

// The cooldown is dim in both themes, because she may open it at 3 am.
const NIGHT = {
	background: '#0C1420',
	card: '#1A2A3F',
	foreground: '#D5DFEC',
	'muted-foreground': '#A3B3C7',
	border: '#2C4059',
	primary: '#8DB9E8',
	accent: '#27466B',
	glow: '#162C47',
};

const FONTS = { regular: 'Figtree-Regular', strong: 'Figtree-SemiBold' };

// CommonJS, because the Tailwind and Expo configs load it too.
module.exports = { FONTS, NIGHT, PALETTE };
