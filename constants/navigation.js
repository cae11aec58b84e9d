export const TABS = [
	{ name: 'index', title: 'Today', icon: 'sun', headerShown: false },
	{ name: 'calendar', title: 'Calendar', icon: 'calendar' },
	{ name: 'patterns', title: 'Patterns', icon: 'link-2' },
	{ name: 'ask', title: 'Ask', icon: 'message-circle' },
	{ name: 'more', title: 'More', icon: 'grid', headerShown: false },
];

// On a wide screen, content keeps to a column. Tailwind's `max-w-column` is the same width.
export const COLUMN_WIDTH = 640;
