// Rebuilds the assistant's classifiers, or only those named: node dev/assistant/train.js [words] [phone] [meaning] [context]
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { featuresOf } from '@evenkeel/core/assistant/classifier/features';
import { plainWords } from '@evenkeel/core/assistant/language/plainWords';
import { LESSON_TEXTS } from '@evenkeel/core/course/lessons';
import { openContextEncoder } from '@evenkeel/server/assistant/model/context/contextEncoder';
import { openEncoder } from '@evenkeel/server/assistant/model/encoder';
import { fetchModel, MODELS } from '@evenkeel/server/assistant/model/files';
import { encodeAll } from '@evenkeel/server/assistant/model/vectorCache';
import { meanOf, standardized } from '@evenkeel/server/assistant/model/vectors';
import { inProject } from '../paths.js';
import { exampleOf, fingerprintOf, trainingExamples } from './corpus.js';
import { lengthened } from './lengthened.js';
import { thenAndNow } from './thenAndNow.js';
import { fit, pack } from './training.js';

const FEWEST_USES_TO_MEND_TOWARDS = 5;

const describe = (text) => featuresOf(plainWords(text));

const withPassages = (some, passagesOf) =>
	some.map((example) => ({ ...example, passages: passagesOf(example) }));

const changed = (some, changeOf) =>
	withPassages(some, ({ passages }) => passages.map((passage) => ({ ...passage, ...changeOf(passage) })));

const withFeatures = (some) => changed(some, ({ text }) => ({ features: describe(text) }));

const examples = withFeatures(trainingExamples());

const modelFolder = () => fetchModel({ folder: process.env.CHAT_MODEL_DIR });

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

const byWords = () => ({ ...vocabulary(), ...pack(fit(examples)) });

// Only the phone reads what she writes in a lesson, so only it learns from the lessons' own examples.
const lessonAnswers = withFeatures(
	Object.values(LESSON_TEXTS)
		.flatMap(({ pages }) => pages.flatMap(({ write = [] }) => write))
		.map(({ example }) => exampleOf(example)),
);

const forThePhone = () =>
	pack(
		fit([...examples, ...lessonAnswers], {
			tags: ['urgent', 'emergency', 'crisis'],
			mostFeatures: 10_700,
			wordDropout: 0.45,
			seed: 7,
		}),
	);

async function byMeaning() {
	const folder = await modelFolder();
	const texts = examples.flatMap(({ passages }) => passages.map(({ text }) => text));
	const vectorOf = await encodeAll(await openEncoder(folder), texts, path.join(folder, 'training.vectors'));
	const withWords = changed(examples, ({ text }) => ({ vector: vectorOf(text) }));
	const withClasses = changed(withWords, ({ features }) => ({
		features: features.filter((name) => /^(-|[A-Z_\d]+$)/.test(name)),
	}));
	// Networks that read differently err differently, so their average errs less.
	const networks = [
		fit(withWords, { fewestUses: 20, blindChance: 0.3 }),
		fit(withClasses, { seed: 7, fewestUses: 20, wordDropout: 0.3, wordRate: 0.1, unitDropout: 0.2 }),
	];
	return { networks: networks.map(pack) };
}

/** The centre and spread of some vectors. Standardized by them, a typical one has a length of 1. */
function scaleOf(vectors) {
	const centre = meanOf(vectors);
	const variances = meanOf(vectors.map((vector) => vector.map((value, at) => (value - centre[at]) ** 2)));
	const rounded = (values) => Array.from(values, (value) => Number(value.toPrecision(3)));
	return {
		centre: rounded(centre),
		spread: rounded(variances.map((each) => Math.sqrt(each * centre.length))),
	};
}

async function inContext() {
	const folder = await modelFolder();
	const stories = [
		...examples.filter(({ sentences }) => sentences?.length > 0),
		...lengthened(examples).flatMap((story) => [story, story]),
		...thenAndNow().map((line) => exampleOf(line, { isLong: true })),
	];
	const encodeInContext = await openContextEncoder(path.join(folder, MODELS.context.place));
	const linesOf = ({ sentences }) => sentences.map(({ text }) => text).join('\n');
	const vectorsOf = await encodeAll(
		{ encode: (lines) => encodeInContext(lines.split('\n')) },
		stories.map(linesOf),
		path.join(folder, 'context.vectors'),
	);
	const scale = scaleOf(stories.map(linesOf).flatMap(vectorsOf));
	const encoded = withPassages(stories, (story) =>
		vectorsOf(linesOf(story)).map((vector, at) => ({
			answers: story.sentences[at].answers,
			features: [],
			vector: standardized(vector, scale),
		})),
	);
	const settings = { buriedShare: 0, buriedShareOfSigns: 0, unitDropout: 0.4 };
	return { scale, networks: [6, 7].map((seed) => pack(fit(encoded, { ...settings, seed }))) };
}

const CLASSIFIERS = {
	words: ['core/assistant/classifier/weights.js', byWords],
	phone: ['core/assistant/triage/weights.js', forThePhone],
	meaning: ['server/assistant/model/weights.js', byMeaning],
	context: ['server/assistant/model/context/weights.js', inContext],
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
