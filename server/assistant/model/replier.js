import path from 'node:path';
import { classify, unpack } from '@evenkeel/core/assistant/classifier/network';
import { searchFor } from '@evenkeel/core/assistant/finding/search';
import { wordMatches } from '@evenkeel/core/assistant/finding/wordMatch';
import { prepare, read } from '@evenkeel/core/assistant/reading';
import { replyFrom } from '@evenkeel/core/assistant/reply';
import { openEncoder } from './encoder.js';
import gapWeights from './gapWeights.js';
import { loadMeaningMatch } from './meaningMatch.js';
import { bareText } from './vectors.js';
import weights from './weights.js';

// A miss costs far more than a false alarm, so a small chance of danger is enough for the alarm.
const ALARMS = { short: 0.1, longEmergency: 0.5, longCrisis: 0.3, withARule: 0.02 };
const LEVELS = { beyondDoubt: 0.3, sure: 0.22, fitting: 0.122, near: 0.09, close: 0.02 };
const WORDS_SHARE = 0.55;

/** Loads the model in a folder, and gives an asynchronous `replyTo` that reads for meaning as well as words. */
export async function loadReplier(folder) {
	const encoder = await openEncoder(folder);
	const meaningMatches = await loadMeaningMatch(encoder, path.join(folder, 'library.vectors'));
	const networks = weights.networks.map(unpack);
	const gapNetwork = unpack(gapWeights);

	return async function reply(message, { summary, previousTopic } = {}) {
		const encoded = new Map();
		const vectorOf = (text) => encoded.get(bareText(text));
		async function encode(texts) {
			for (const text of texts.map(bareText))
				if (!encoded.has(text)) encoded.set(text, await encoder.encode(text));
		}
		function matchesOf(text) {
			const byWords = wordMatches(text);
			return meaningMatches(vectorOf(text)).map(
				(match, at) => (1 - WORDS_SHARE) * match + WORDS_SHARE * byWords[at],
			);
		}

		const prepared = prepare(message, encoder.knowsWord);
		await encode(prepared.passages);
		const vectors = prepared.passages.map(vectorOf);
		const reading = read(
			prepared,
			networks.map((network) => ({ network, vectors })),
		);
		const { uncovered } = classify([{ network: gapNetwork, vectors }], reading.features).message;
		const search = searchFor({ ...reading, chances: { ...reading.chances, uncovered } }, previousTopic);
		await encode(search.texts);
		const matches = new Map([...new Set(search.texts)].map((text) => [text, matchesOf(text)]));
		const found = search.choose({ matchesOf: (text) => matches.get(text), levels: LEVELS });
		return replyFrom(reading, found, { summary, alarms: ALARMS });
	};
}
