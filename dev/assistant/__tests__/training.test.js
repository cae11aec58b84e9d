import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { featuresOf } from '@evenkeel/core/assistant/classifier/features';
import { classify, unpack } from '@evenkeel/core/assistant/classifier/network';
import wordWeights from '@evenkeel/core/assistant/classifier/weights';
import { plainWords } from '@evenkeel/core/assistant/language/plainWords';
import phoneWeights from '@evenkeel/core/assistant/triage/weights';
import readerWeights from '@evenkeel/server/assistant/model/reader/weights';
import { inProject } from '../../paths.js';
import { exampleOf, fingerprintOf } from '../corpus.js';
import { fit, pack } from '../training.js';

const describe = (text) => featuresOf(plainWords(text));

test('the weights are not stale', () => {
	assert.deepEqual(
		[wordWeights, phoneWeights, readerWeights].map(({ fingerprint }) => fingerprint),
		Array(3).fill(fingerprintOf(describe)),
		'Run: node dev/assistant/train.js',
	);
});

test('a tag inside a long message marks its own sentence', () => {
	const { answers, passages } = exampleOf('I am 60. There is a pink stain #stain. Why?', { isLong: true });
	assert.deepEqual([answers.stain, answers.doctor, answers.urgent], [1, 1, 0]);
	assert.deepEqual(
		passages
			.slice(0, 3)
			.map((passage) => `${passage.text} ${passage.answers.stain} ${passage.answers.point}`),
		['I am 60. 0 0', 'There is a pink stain. 1 1', 'Why? 0 1'],
	);
});

test('an article’s id marks the sentence that it answers, and an @ inside a word is only text', () => {
	const { articles, sentences } = exampleOf(
		'No h@rm done. I itch #skin @vulval-itch @thrush. And sleep @sleep?',
	);
	assert.deepEqual(articles, ['vulval-itch', 'thrush', 'sleep']);
	assert.deepEqual(
		sentences.map((each) => [each.text, each.answers.point, ...each.articles]),
		[
			['No h@rm done.', 0],
			['I itch.', 1, 'vulval-itch', 'thrush'],
			['And sleep?', 1, 'sleep'],
		],
	);
});

test('training is repeatable, and learns the word that matters', () => {
	const examples = Array.from({ length: 60 }, (_, at) =>
		exampleOf(`${at % 2 ? '#dosing teal' : 'plum'} noise${at % 5}`),
	);
	for (const { passages } of examples) passages[0].features = describe(passages[0].text);
	const packed = pack(fit(examples, { passes: 20 }));
	assert.deepEqual(pack(fit(examples, { passes: 20 })), packed);
	const chanceFor = (text) => classify(unpack(packed), [describe(text)]).message.dosing;
	assert.ok(chanceFor('teal unseen') > 0.7 && chanceFor('plum unseen') < 0.3);
});

function coreImportsOf(file) {
	return [...readFileSync(file, 'utf8').matchAll(/(?:from |import\()'([^']+)'/g)].flatMap(([, name]) => {
		if (name.startsWith('@evenkeel/core'))
			return inProject(`core${name.slice('@evenkeel/core'.length) || '/index'}.js`);
		return name.startsWith('.') && file.startsWith(inProject('core')) ? path.resolve(file, '..', name) : [];
	});
}

test('the app imports triage and the search, but never the server’s weights or the phrasings', () => {
	const reached = new Set(
		['api', 'app', 'components', 'device', 'hooks', 'lib', 'services', 'store'].flatMap((folder) =>
			readdirSync(inProject(folder), { recursive: true })
				.filter((file) => /\.jsx?$/.test(file) && !file.includes('__tests__'))
				.map((file) => inProject(`${folder}/${file}`)),
		),
	);
	for (const file of reached) for (const imported of coreImportsOf(file)) reached.add(imported);
	assert.ok(reached.has(inProject('core/assistant/triage/signs.js')));
	assert.ok(reached.has(inProject('core/library/search.js')));
	assert.deepEqual(
		[...reached].filter(
			(file) => file === inProject('core/assistant/classifier/weights.js') || file.includes('phrasings'),
		),
		[],
	);
});
