// Rebuilds the assistant's classifiers, or only those named: node dev/assistant/train.js [words] [phone] [reader]
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { featuresOf } from '@evenkeel/core/assistant/classifier/features';
import { plainWords } from '@evenkeel/core/assistant/language/plainWords';
import { LESSON_TEXTS } from '@evenkeel/core/course/lessons';
import { openEncoder } from '@evenkeel/server/assistant/model/encoder';
import { fetchModel, MODELS } from '@evenkeel/server/assistant/model/files';
import { loadMeaningMatch } from '@evenkeel/server/assistant/model/meaningMatch';
import { openTokenizer } from '@evenkeel/server/assistant/model/runtime';
import { inProject } from '../paths.js';
import { exampleOf, fingerprintOf, TAGS, trainingExamples } from './corpus.js';
import { thenAndNow } from './thenAndNow.js';
import { fit, pack, packLayers } from './training.js';
import { fineTune } from './tuning/fineTune.js';
import { stepsOf } from './tuning/lessons.js';

const LESSON_REPEATS = 5;
const FEWEST_USES_TO_MEND_TOWARDS = 5;
// A long message typed like this is full of slips, which the speller must not learn.
const IN_HASTE = /^[a-z]|\b(i|[Ii]m|[Ii]ve?|dont|cant)\b/;

const describe = (text) => featuresOf(plainWords(text));

const withFeatures = (some) =>
	some.map((example) => ({
		...example,
		passages: example.passages.map((passage) => ({ ...passage, features: describe(passage.text) })),
	}));

// Alarming words that are harmless only in context would teach a network that reads words alone to ignore them.
const plainExamples = () =>
	trainingExamples().filter(({ soundsAlarming, answers }) => !soundsAlarming || answers.urgent);

function vocabulary(examples) {
	const uses = new Map();
	for (const example of examples) {
		const text = example.passages.map((passage) => passage.text).join(' ');
		if (example.isLong && IN_HASTE.test(text)) continue;
		for (const word of new Set(text.toLowerCase().match(/[a-z]+/g)))
			uses.set(word, (uses.get(word) ?? 0) + 1);
	}
	const words = [...uses.keys()].sort((a, b) => uses.get(b) - uses.get(a));
	const used = (least, most = Infinity) =>
		words.filter((word) => uses.get(word) >= least && uses.get(word) < most).join(' ');
	// A word that is used once may be a slip itself.
	return { commonWords: used(FEWEST_USES_TO_MEND_TOWARDS), rareWords: used(2, FEWEST_USES_TO_MEND_TOWARDS) };
}

function byWords() {
	const examples = withFeatures(plainExamples());
	return { ...vocabulary(examples), ...pack(fit(examples, { fewestUses: 16 })) };
}

// Only the phone reads what she writes in a lesson, so only it learns from the lessons' own examples.
const lessonAnswers = withFeatures(
	Object.values(LESSON_TEXTS)
		.flatMap(({ pages }) => pages.flatMap(({ write = [] }) => write))
		.map(({ example }) => exampleOf(example)),
);

const forThePhone = () =>
	pack(
		fit([...withFeatures(plainExamples()), ...Array(LESSON_REPEATS).fill(lessonAnswers).flat()], {
			tags: ['urgent', 'emergency', 'crisis'],
			mostFeatures: 10_700,
			wordDropout: 0.45,
			rate: 0.003,
		}),
	);

async function forTheReader() {
	const folder = await fetchModel({ folder: process.env.CHAT_MODEL_DIR });
	const { centres } = await loadMeaningMatch(await openEncoder(folder), folder);
	const stories = thenAndNow().map((line) => exampleOf(line, { isLong: true }));
	const readerFolder = path.join(folder, MODELS.reader.place);
	const tokenizer = await openTokenizer(readerFolder);
	const values = await fineTune(stepsOf([...trainingExamples(), ...stories], tokenizer), {
		folder: readerFolder,
		centres,
		onProgress: (percent) => console.log(`Fine-tuning the reader: ${percent}%`),
	});
	return { tags: TAGS, layers: packLayers(values) };
}

const CLASSIFIERS = {
	words: ['core/assistant/classifier/weights.js', byWords],
	phone: ['core/assistant/triage/weights.js', forThePhone],
	reader: ['server/assistant/model/reader/weights.js', forTheReader],
};

const named = process.argv.slice(2);
for (const name of named.length > 0 ? named : Object.keys(CLASSIFIERS)) {
	const [file, train] = CLASSIFIERS[name];
	const content = JSON.stringify({ fingerprint: fingerprintOf(describe), ...(await train()) }, null, '\t');
	writeFileSync(
		inProject(file),
		`// Made by dev/assistant/train.js. Do not edit.\nexport default ${content};\n`,
	);
	console.log(`Wrote ${file}.`);
}
