import assert from 'node:assert/strict';
import { test } from 'node:test';
import { COOLDOWN } from '../../cooldown/cooldown.js';
import { GUIDES, guideWithId } from '../catalogue.js';
import { advancePlayer, cueOf, momentOf, newPlayer } from '../player.js';
import { bestRatedGuides } from '../ratings.js';
import { SCRIPTS } from '../scripts.js';

// An unhurried voice.
const WORDS_A_SECOND = 1.7;

const begun = (script) => advancePlayer(newPlayer(script), { type: 'begin', now: 0 });
const at = (state, second) => advancePlayer(state, { type: 'tick', now: second * 1000 });

for (const { id, minutes } of GUIDES) {
	test(`${id} plays to its end in the minutes that it promises, with words and a touch at every step`, () => {
		const script = id === 'cooldown' ? COOLDOWN : SCRIPTS[id];
		let state = begun(script);
		while (state.stage === 'playing') {
			const { say, touch, seconds } = cueOf(state);
			assert.ok(touch && say.split(' ').length <= seconds * WORDS_A_SECOND, say);
			state = at(state, state.second + 1);
		}
		assert.equal(Math.round(state.second / 60), minutes);
		assert.equal(cueOf(state).touch, script.endsInSleep ? undefined : 'end');
		assert.notEqual(guideWithId(script.ifNoBetter.guideId).id, id);
	});
}

test('a pause is silent, and the sentence starts again after it', () => {
	const playing = at(begun(SCRIPTS.anxiety), 15);
	const paused = advancePlayer(playing, { type: 'pause' });
	assert.deepEqual(cueOf(paused), {});
	assert.deepEqual([paused.second, momentOf(paused).say], [12, momentOf(playing).say]);
});

test('a guide is among her best only after three ratings that were mostly better', () => {
	const rated = (guideId, ...ratings) => ratings.map((rating) => ({ guideId, rating }));
	const best = bestRatedGuides({
		guideRuns: [
			...rated('anxiety', 3, 3, null),
			...rated('muscles', 1, 1, 3),
			...rated('cool-water', 3, 3, 1, 3),
			...rated('from-a-later-version', 3, 3, 3),
		],
		episodes: [2, 2, 2, null].map((afterRating) => ({ afterRating })),
	});
	assert.deepEqual(
		best.map(({ guide, sentence }) => `${guide.title}: ${sentence}`),
		['Cool water: You felt better 3 of 4 times', 'Cooldown: You felt better 3 of 3 times'],
	);
});
