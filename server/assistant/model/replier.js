import path from 'node:path';
import { unpack } from '@evenkeel/core/assistant/classifier/network';
import { searchFor } from '@evenkeel/core/assistant/finding/search';
import { wordMatches } from '@evenkeel/core/assistant/finding/wordMatch';
import { prepare, read } from '@evenkeel/core/assistant/reading';
import { replyFrom } from '@evenkeel/core/assistant/reply';
import { replyTo } from '@evenkeel/core/assistant/replyTo';
import { isStory, loadRereading } from './context/rereading.js';
import { openEncoder } from './encoder.js';
import { MODELS } from './files.js';
import { loadMeaningMatch } from './meaningMatch.js';
import { bareText } from './vectors.js';
import weights from './weights.js';

// A miss costs far more than a false alarm, so a small chance of danger is enough for the alarm.
const ALARMS = { short: 0.1, long: 0.1, withARule: 0.02 };
const ALARMS_IN_CONTEXT = { short: 0.18, long: 0.18, withARule: 0.07 };
const LEVELS = { beyondDoubt: 0.3, despiteDoubt: 0.22, sure: 0.22, fitting: 0.115, near: 0.09, close: 0.02 };
const WORDS_SHARE = 0.55;

/**
 * Loads the small model in a folder. `reply` is an asynchronous `replyTo` that reads for meaning as well as words.
 * After `loadContext` has added the large one, it also reads a long message as a whole.
 */
export async function loadReplier(folder) {
	let reread = (reading) => reading;
	const encoder = await openEncoder(folder);
	const meaningMatches = await loadMeaningMatch(encoder, path.join(folder, 'library.vectors'));
	const networks = weights.networks.map(unpack);

	async function loadContext() {
		reread = await loadRereading(path.join(folder, MODELS.context.place));
	}

	async function reply(message, { summary, previousTopic } = {}) {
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
		const judges = networks.map((network) => ({ network, vectors }));
		const reading = await reread(read(prepared, judges));
		// In a story that cannot be read as a whole, the small model only adds false alarms to what words alone catch.
		if (isStory(reading) && !reading.isInContext) return replyTo(message, { summary, previousTopic });
		const search = searchFor(reading, previousTopic);
		await encode(search.texts);
		const matches = new Map([...new Set(search.texts)].map((text) => [text, matchesOf(text)]));
		const found = search.choose({ matchesOf: (text) => matches.get(text), levels: LEVELS });
		return replyFrom(reading, found, { summary, alarms: reading.isInContext ? ALARMS_IN_CONTEXT : ALARMS });
	}

	return { reply, loadContext };
}
