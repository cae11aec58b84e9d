// Rebuilds all of the assistant's classifiers: node dev/assistant/train.js
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { featuresOf } from '@evenkeel/core/assistant/classifier/features';
import { plainWords } from '@evenkeel/core/assistant/language/plainWords';
import { openEncoder } from '@evenkeel/server/assistant/model/encoder';
import { fetchModel } from '@evenkeel/server/assistant/model/files';
import { encodeAll } from '@evenkeel/server/assistant/model/vectorCache';
import { inProject } from '../paths.js';
import { fingerprintOf, MAIN_CORPUS, trainingExamples, WIDER_CORPUS } from './corpus.js';
import { fit, pack } from './training.js';

const FEWEST_USES_TO_MEND_TOWARDS = 5;

const describe = (text) => featuresOf(plainWords(text));

const [examples, widerExamples] = [MAIN_CORPUS, WIDER_CORPUS].map(trainingExamples);
const passages = [...examples, ...widerExamples].flatMap((example) => example.passages);
for (const passage of passages) passage.features = describe(passage.text);

function vocabulary() {
	const uses = new Map();
	for (const example of examples) {
		const text = example.passages.map((passage) => passage.text).join(' ');
		for (const word of new Set(text.toLowerCase().match(/[a-z]+/g)))
			uses.set(word, (uses.get(word) ?? 0) + 1);
	}
	const words = [...uses.keys()].sort((a, b) => uses.get(b) - uses.get(a));
	const used = (least, most = Infinity) =>
		words.filter((word) => uses.get(word) >= least && uses.get(word) < most).join(' ');
	// A word that is used once may be a slip itself.
	return { commonWords: used(FEWEST_USES_TO_MEND_TOWARDS), rareWords: used(2, FEWEST_USES_TO_MEND_TOWARDS) };
}

function save(file, corpus, weights) {
	const content = JSON.stringify({ fingerprint: fingerprintOf(corpus, describe), ...weights }, null, '\t');
	writeFileSync(
		inProject(file),
		`// Made by dev/assistant/train.js. Do not edit.\nexport default ${content};\n`,
	);
	console.log(`Wrote ${file}.`);
}

const { tags } = MAIN_CORPUS;
save('core/assistant/classifier/weights.js', MAIN_CORPUS, {
	...vocabulary(),
	...pack(fit(examples, { tags })),
});
const forThePhone = { tags: ['urgent', 'emergency', 'crisis'], mostFeatures: 11_000, wordDropout: 0.45 };
save('core/assistant/triage/weights.js', WIDER_CORPUS, pack(fit(widerExamples, forThePhone)));

const folder = await fetchModel({ folder: process.env.CHAT_MODEL_DIR });
const vectorOf = await encodeAll(
	await openEncoder(folder),
	passages.map(({ text }) => text),
	path.join(folder, 'training.vectors'),
);
for (const passage of passages) passage.vector = vectorOf(passage.text);
const forWordsAndMeaning = { fewestUses: 20, blindChance: 0.3 };
save('server/assistant/model/gapWeights.js', WIDER_CORPUS, pack(fit(widerExamples, forWordsAndMeaning)));
// Networks that read differently err differently, so their average errs less.
const withWords = fit(examples, { tags, ...forWordsAndMeaning });
for (const passage of passages)
	passage.features = passage.features.filter((name) => /^(-|[A-Z_\d]+$)/.test(name));
const withClasses = fit(examples, {
	tags,
	seed: 7,
	fewestUses: 20,
	wordDropout: 0.3,
	wordRate: 0.1,
	unitDropout: 0.2,
});
save('server/assistant/model/weights.js', MAIN_CORPUS, { networks: [withWords, withClasses].map(pack) });
