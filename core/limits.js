/** Every stated limit on what she can enter or send. Each sits well above real use. */
export const LIMITS = {
	noteLength: 500,
	symptomNameLength: 40,
	symptomsPerDay: 200,
	idLength: 80,
	sleepHours: 14,
	backfillDays: 30,
	treatmentNameLength: 60,
	doseLength: 80,
	doseChanges: 100,
	choicesPerList: 50,
	valuesPerRecord: 2000,
	recordCharacters: 100_000,
	recordDepth: 8,
	recordsPerUpload: 1000,
	uploadBytes: 8 * 1024 * 1024,
};
