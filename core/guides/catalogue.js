/** Every guide, without its words. */
export const GUIDES = [
	{
		id: 'cooldown',
		title: 'Cooldown',
		use: 'For a hot flash',
		minutes: 1,
		icon: 'wind',
		tone: 'warm',
		isForNow: true,
	},
	{
		id: 'anxiety',
		title: 'A wave of anxiety',
		use: 'To steady yourself',
		minutes: 3,
		icon: 'activity',
		tone: 'mood',
		isForNow: true,
	},
	{
		id: 'back-to-sleep',
		title: 'Back to sleep',
		use: 'For lying awake',
		minutes: 8,
		icon: 'moon',
		tone: 'sleep',
		isForNow: true,
	},
	{
		id: 'wind-down',
		title: 'Winding down',
		use: 'Put the day away',
		minutes: 6,
		icon: 'sunset',
		tone: 'sleep',
	},
	{
		id: 'muscles',
		title: 'Muscle relaxation',
		use: 'Tighten, then let go',
		minutes: 11,
		icon: 'feather',
		tone: 'treatment',
	},
	{
		id: 'cool-water',
		title: 'Cool water',
		use: 'Cooling imagery',
		minutes: 5,
		icon: 'waves',
		tone: 'primary',
	},
];

export const guideWithId = (id) => GUIDES.find((guide) => guide.id === id);
