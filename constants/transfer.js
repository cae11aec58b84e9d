const AS_IT_CAME = 'Choose the zip as it came, and have its password ready.';

/** Each kind of file that she can import, by the `source` that `readDiaryFile` gives it. */
export const SOURCES = {
	backup: { name: 'Evenkeel backup', icon: 'archive', how: 'The JSON file from Export, from any account.' },
	spreadsheet: {
		name: 'Spreadsheet',
		icon: 'grid',
		how: 'An .xlsx or CSV file with dates, in your own columns.',
	},
	appleHealth: {
		name: 'Apple Health',
		icon: 'heart',
		tone: 'warm',
		how: 'In Health, tap your picture, then Export All Health Data.',
	},
	clue: { name: 'Clue', icon: 'droplet', tone: 'period', how: AS_IT_CAME },
	flo: { name: 'Flo', icon: 'droplet', tone: 'period', how: AS_IT_CAME },
	drip: { name: 'drip', icon: 'droplet', tone: 'period', how: 'Choose its CSV export.' },
	bearable: { name: 'Bearable', icon: 'smile', tone: 'mood', how: 'Choose its CSV export.' },
	daylio: { name: 'Daylio', icon: 'smile', tone: 'mood', how: 'Choose its CSV export.' },
	fitbit: { name: 'Fitbit', icon: 'moon', tone: 'sleep', how: 'Its export brings your hours of sleep.' },
	oura: { name: 'Oura', icon: 'moon', tone: 'sleep', how: 'Its export brings your hours of sleep.' },
	garmin: { name: 'Garmin', icon: 'moon', tone: 'sleep', how: 'Its export brings your hours of sleep.' },
};

/** What a column or a tag can be read as. */
export const READINGS = {
	date: { label: 'The date', icon: 'calendar' },
	periodStart: { label: 'A period’s start', icon: 'droplet', tone: 'period' },
	periodEnd: { label: 'A period’s end', icon: 'droplet', tone: 'period' },
	periodLength: { label: 'A period’s length', icon: 'droplet', tone: 'period' },
	bleeding: { label: 'Bleeding', icon: 'droplet', tone: 'period' },
	spotting: { label: 'Spotting', icon: 'droplet', tone: 'period' },
	bleedExpected: { label: 'An expected bleed', icon: 'droplet', tone: 'period' },
	sleepQuality: { label: 'How well I slept', icon: 'moon', tone: 'sleep' },
	sleepLength: { label: 'How long I slept', icon: 'clock', tone: 'sleep' },
	sleepStart: { label: 'When I went to bed', icon: 'sunset', tone: 'sleep' },
	sleepEnd: { label: 'When I got up', icon: 'sunrise', tone: 'sleep' },
	sleepSource: { label: 'Who timed my sleep', icon: 'moon', tone: 'sleep' },
	timesWoken: { label: 'Times woken', icon: 'eye', tone: 'sleep' },
	mood: { label: 'Mood', icon: 'smile', tone: 'mood' },
	feeling: { label: 'A feeling', icon: 'smile', tone: 'mood' },
	symptom: { label: 'A symptom', icon: 'activity', tone: 'warm' },
	count: { label: 'A count of episodes', icon: 'thermometer', tone: 'warm' },
	list: { label: 'A list of symptoms or tags', icon: 'list', tone: 'warm' },
	severity: { label: 'How strong the listed ones were', icon: 'bar-chart', tone: 'warm' },
	trigger: { label: 'A trigger', icon: 'tag' },
	dose: { label: 'A dose taken', icon: 'pill', tone: 'treatment' },
	note: { label: 'A note', icon: 'edit-3' },
	nothing: { label: 'Leave it out', icon: 'minus', tone: 'other' },
};
