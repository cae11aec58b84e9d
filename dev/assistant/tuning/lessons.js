import { tokensOf } from '@evenkeel/server/assistant/model/reader/t5Input';
import { seededRandom } from '../../random.js';
import { isOrdinary, isSmallTalk, without } from '../corpus.js';

const SEED = 1;

// Attention costs the square of a pack's length, and shorter packs waste time in other ways.
const PACK_TOKENS = 208;
const OPEN_PACKS = 12;
// Each pack of a step gets a process. Their number is fixed, so that the result does not depend on the machine.
const PACKS_IN_A_STEP = 4;
// A step waits for its longest pack, so among this many steps, packs of like length go together.
const STEPS_SORTED_TOGETHER = 16;

// Short messages are many and easy, so each is read in one pass of a round. In that pass a hard one is read twice.
const PASSES_IN_A_ROUND = 2;
const BURIED_SHARE = 0.2;
const SMALL_TALK_REPEATS = 2;
// Real people say that they are frightened whatever is wrong, so long messages of every kind are given such words.
const PLEADING_SHARE = 0.3;

/** One pass's examples. Some short ones are set inside a long one, so that plain words count there too. */
function examplesFor(pass, examples, random) {
	const hosts = examples.filter((example) => example.isLong && isOrdinary(example));
	const pleas = examples.filter(({ isPlea }) => isPlea);
	function pleading(example) {
		if (!random.chance(PLEADING_SHARE)) return example;
		const place = example.sentences.length - random.between(0, 1);
		return { ...example, sentences: example.sentences.toSpliced(place, 0, ...random.pick(pleas).sentences) };
	}
	return examples.flatMap((example, at) => {
		const { answers, articles, sentences, isLong, isHard } = example;
		if (sentences.length === 0) return [];
		const isItsTurn = (at + pass) % PASSES_IN_A_ROUND === 0;
		if (isHard && isItsTurn) return [pleading(example), pleading(example)];
		if (isLong) return pleading(example);
		if (articles.length > 0) return example;
		if (isSmallTalk(example)) return Array(SMALL_TALK_REPEATS).fill(example);
		if (!isItsTurn) return [];
		if (!random.chance(BURIED_SHARE)) return example;
		const host = random.pick(hosts).sentences;
		const [before, after] = [host.slice(0, random.between(0, 2)), host.slice(2).slice(-2)];
		return { answers: without(answers, ['uncovered']), sentences: [...before, ...sentences, ...after] };
	});
}

/** One pass's examples with their tokens, shuffled, in packs of nearly equal length. */
function packsOf(examples, { pass, tokenizer, random }) {
	const packs = [];
	for (const example of random.shuffled(examplesFor(pass, examples, random))) {
		const texts = example.sentences.map(({ text }) => text);
		const lesson = { ...example, passages: undefined, ...tokensOf(tokenizer, texts) };
		const fits = ({ room }) => room >= lesson.ids.length;
		const pack =
			packs.slice(-OPEN_PACKS).find(fits) ?? packs[packs.push({ room: PACK_TOKENS, lessons: [] }) - 1];
		pack.lessons.push(lesson);
		pack.room -= lesson.ids.length;
	}
	return packs.map((pack) => pack.lessons);
}

const chunksOf = (items, size) =>
	Array.from({ length: Math.ceil(items.length / size) }, (_, at) => items.slice(at * size, (at + 1) * size));

const lengthOf = (pack) => pack.flatMap(({ ids }) => ids).length;

/** The packs of each step of training, as JSON. Kept as objects, they cost a quarter of the time in garbage collection. */
export function stepsOf(examples, tokenizer, passes = 2) {
	const random = seededRandom(SEED);
	const packs = Array.from({ length: passes }, (_, pass) =>
		packsOf(examples, { pass, tokenizer, random }),
	).flat();
	const sorted = chunksOf(packs, STEPS_SORTED_TOGETHER * PACKS_IN_A_STEP).flatMap((some) =>
		some.sort((a, b) => lengthOf(a) - lengthOf(b)),
	);
	return chunksOf(
		sorted.map((pack) => JSON.stringify(pack)),
		PACKS_IN_A_STEP,
	);
}
