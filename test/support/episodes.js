import assert from 'node:assert/strict';
import { eventually } from './eventually.js';

/** Waits until the server holds exactly these live episodes, compared on the fields given. */
export const serverHoldsEpisodes = (her, expected) =>
	eventually(async () => {
		const episodes = (await her.download()).episodes
			.filter(({ deleted }) => !deleted)
			.sort((a, b) => a.at.localeCompare(b.at));
		assert.deepEqual(
			episodes,
			expected.map((fields, index) => ({ ...episodes[index], ...fields })),
		);
	});
