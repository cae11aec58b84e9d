/** Each kind of file that she can import, by the `source` that `readDiaryFile` gives it. */
export const SOURCES = {
	backup: { name: 'Evenkeel backup', how: 'The JSON file from Export, from this account or another.' },
	spreadsheet: {
		name: 'Spreadsheet',
		how: 'Saved as CSV, with a Date column. Sleep, mood, period, alcohol and the like are recognised. Other columns become symptoms, rated 0 to 3 or none to severe.',
	},
	clue: { name: 'Clue', how: 'Unzip its export, and choose measurements.json.' },
	flo: { name: 'Flo', how: 'Ask Flo for your data, unzip it, and choose the JSON file.' },
	drip: { name: 'drip', how: 'Choose its CSV export.' },
	bearable: { name: 'Bearable', how: 'Choose its CSV export.' },
	daylio: { name: 'Daylio', how: 'Choose its CSV export.' },
};
