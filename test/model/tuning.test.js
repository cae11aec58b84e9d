import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';
import { ARTICLES } from '@evenkeel/core/library/articles';
import { fetchModel, MODELS } from '@evenkeel/server/assistant/model/files';
import { openReader } from '@evenkeel/server/assistant/model/reader/reader';
import { openTokenizer } from '@evenkeel/server/assistant/model/runtime';
import { VECTOR_LENGTH } from '@evenkeel/server/assistant/model/vectors';
import { modelSource } from '@evenkeel/server/assistant/settings';
import { exampleOf, TAGS } from '../../dev/assistant/corpus.js';
import { packLayers } from '../../dev/assistant/training.js';
import { fineTune } from '../../dev/assistant/tuning/fineTune.js';
import { stepsOf } from '../../dev/assistant/tuning/lessons.js';

test('fine-tuning teaches the server’s reader a tag and an article that only the sentence before gives away', async () => {
	const models = await fetchModel(modelSource({ ...process.env, CHAT_MODEL: 'on' }));
	const folder = path.join(models, MODELS.reader.place);
	const centres = ARTICLES.map((_, at) => new Float32Array(VECTOR_LENGTH).fill(1, at, at + 1));
	const examples = [
		'The door is teal. It is open #dosing @sleep.',
		'The door is plum. It is open @hair.',
	].map((line) => exampleOf(line));
	const [step] = stepsOf(examples, await openTokenizer(folder), 1);
	const values = await fineTune(Array(40).fill(step), { folder, centres });

	async function verdictsWith(tuned) {
		const readTogether = await openReader(folder, { tags: TAGS, layers: packLayers(tuned) });
		const second = async (colour) => (await readTogether([`The door is ${colour}.`, 'It is open.']))[2];
		return [await second('teal'), await second('plum')];
	}
	const [teal, plum] = await verdictsWith(values);
	assert.ok(teal.chances.dosing > 0.9 && plum.chances.dosing < 0.1);
	assert.deepEqual(
		[teal, plum].map(({ subject }) => ARTICLES[subject.indexOf(Math.max(...subject))].id),
		['sleep', 'hair'],
	);

	// The adapters did that, so the gradients through the blocks point the right way.
	for (const name of Object.keys(values)) if (name.endsWith('.up')) values[name].fill(1e-9);
	const [before, after] = await verdictsWith(values);
	assert.ok(before.chances.dosing - after.chances.dosing < 0.3);
});
