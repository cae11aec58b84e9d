import { crc32 } from 'node:zlib';
import { isOrdinary } from './corpus.js';

const ONE_CALM_MESSAGE_IN = 3;

// Lots are drawn from the text, so that adding to the corpus leaves most pairs, and their saved vectors, as they were.
const lotOf = ({ sentences }) => crc32(sentences.map(({ text }) => text).join(' '));

/** Long examples, or just their points, set among ordinary ones. Without these, much calm talk drowns one urgent sentence. */
export function lengthened(examples) {
	const long = examples
		.filter(({ isLong, answers }) => isLong && !answers.uncovered && !answers.elsewhere)
		.map((example) => ({ ...example, lot: lotOf(example) }))
		.sort((a, b) => a.lot - b.lot);
	const hosts = long.filter(isOrdinary);

	return long
		.filter(({ answers, lot }) => answers.urgent || lot % ONE_CALM_MESSAGE_IN === 0)
		.map(({ answers, sentences, lot }) => {
			const around = (hosts.find((host) => host.lot > lot) ?? hosts[0]).sentences;
			const inner = lot % 2 ? sentences : sentences.filter((sentence) => sentence.answers.point);
			return { answers, sentences: around.toSpliced((lot >>> 8) % around.length, 0, ...inner) };
		});
}
