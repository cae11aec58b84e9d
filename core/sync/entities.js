/**
 * Every kind of record that syncs, beside the user. A `dated` record has a `date`, and is filed by its month.
 * Only the server writes the ones that are not `hers`.
 */
export const ENTITIES = {
	symptomDefs: { hers: true, dated: false },
	checkIns: { hers: true, dated: true },
	episodes: { hers: true, dated: true },
	treatments: { hers: true, dated: false },
	savedNotes: { hers: true, dated: true },
	patterns: { hers: false, dated: false },
	forecasts: { hers: false, dated: false },
	chatMessages: { hers: false, dated: true },
	chatUsage: { hers: false, dated: true },
	reports: { hers: false, dated: true },
	purchases: { hers: false, dated: false },
};

export const HER_ENTITIES = Object.keys(ENTITIES).filter((entity) => ENTITIES[entity].hers);
