import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { createClassifier } from '@evenkeel/core/assistant/model/linear';
import weights from '@evenkeel/core/assistant/model/weights';
import { ARTICLES } from '@evenkeel/core/library/articles';
import { inProject } from '../../paths.js';
import { trainingMessages } from '../corpus.js';
import { fit } from '../regression.js';
import { fingerprintOf } from '../training.js';

test('the weights are not stale', () => {
	assert.equal(weights.fingerprint, fingerprintOf(trainingMessages()), 'Run: node dev/assistant/train.js');
});

test('the model knows every article and kind, and no others', () => {
	assert.deepEqual(Object.keys(weights.topic), ARTICLES.map(({ id }) => id).sort());
	assert.equal(
		Object.keys(weights.kind).join(' '),
		'answer crisis emergency fragment no_diagnosis no_dosing off_topic see_clinician',
	);
});

test('training is repeatable, and learns the feature that matters', () => {
	const examples = Array.from({ length: 400 }, (_, at) => {
		const label = at % 2 ? 'hot' : 'cold';
		return { label, features: [`word:${label}`, `word:noise${at % 5}`] };
	});
	const packed = fit(examples, { balance: 0 });
	assert.deepEqual(fit(examples, { balance: 0 }), packed);
	const chancesFor = createClassifier(packed);
	assert.ok(chancesFor(['word:hot', 'word:noise1', 'word:unseen']).hot > 0.8);
	assert.ok(Math.abs(chancesFor(['word:noise1']).hot - 0.5) < 0.1);
});

function coreImportsOf(file) {
	return [...readFileSync(file, 'utf8').matchAll(/(?:from |import\()'([^']+)'/g)].flatMap(([, name]) => {
		if (name.startsWith('@evenkeel/core'))
			return inProject(`core${name.slice('@evenkeel/core'.length) || '/index'}.js`);
		return name.startsWith('.') && file.startsWith(inProject('core')) ? path.resolve(file, '..', name) : [];
	});
}

test('the app imports triage and the search, but never the model', () => {
	const reached = new Set(
		['api', 'app', 'components', 'device', 'hooks', 'lib', 'store'].flatMap((folder) =>
			readdirSync(inProject(folder), { recursive: true })
				.filter((file) => /\.jsx?$/.test(file) && !file.includes('__tests__'))
				.map((file) => inProject(`${folder}/${file}`)),
		),
	);
	for (const file of reached) for (const imported of coreImportsOf(file)) reached.add(imported);
	assert.ok(reached.has(inProject('core/assistant/triage/crisis.js')));
	assert.ok(reached.has(inProject('core/library/search.js')));
	assert.deepEqual(
		[...reached].filter((file) => file.startsWith(inProject('core/assistant/model'))),
		[],
	);
});
