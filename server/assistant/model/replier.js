import path from 'node:path';
import { isUrgent } from '@evenkeel/core/assistant/allowance';
import { searchFor } from '@evenkeel/core/assistant/finding/search';
import { wordMatches } from '@evenkeel/core/assistant/finding/wordMatch';
import { prepare, read } from '@evenkeel/core/assistant/reading';
import { replyFrom } from '@evenkeel/core/assistant/reply';
import { replyTo } from '@evenkeel/core/assistant/replyTo';
import { triage } from '@evenkeel/core/assistant/triage';
import { openEncoder } from './encoder.js';
import { MODELS } from './files.js';
import { loadMeaningMatch } from './meaningMatch.js';
import { openReader } from './reader/reader.js';
import tuning from './reader/weights.js';
import { reread } from './rereading.js';
import { bareText } from './vectors.js';

// A miss costs far more than a false alarm, so a small chance of danger is enough for the alarm.
const ALARMS = { short: 0.15, long: 0.06, withARule: 0.04 };
const LEVELS = { beyondDoubt: 0.34, despiteDoubt: 0.22, sure: 0.22, fitting: 0.11, near: 0.09, close: 0.02 };
const WORDS_SHARE = 0.4;

/**
 * Loads the small model in a folder. `reply` is an asynchronous `replyTo` that searches by meaning as well as words.
 * After `loadReader` has added the large one, that reads each message too.
 */
export async function loadReplier(folder) {
	let readTogether;
	const encoder = await openEncoder(folder);
	const library = await loadMeaningMatch(encoder, folder);

	async function loadReader() {
		readTogether = await openReader(path.join(folder, MODELS.reader.place), tuning);
	}

	async function find(reading, previousTopic) {
		const search = searchFor(reading, previousTopic);
		const matches = new Map();
		for (const text of new Set(search.texts)) {
			const byMeaning = library.matchesOf(await encoder.encode(bareText(text)));
			matches.set(
				text,
				wordMatches(text).map((match, at) => WORDS_SHARE * match + (1 - WORDS_SHARE) * byMeaning[at]),
			);
		}
		return search.choose({ matchesOf: (text) => matches.get(text), levels: LEVELS });
	}

	async function reply(message, context = {}) {
		const byWords = read(prepare(message, encoder.knowsWord));
		const spans = await readTogether?.(byWords.sentences.map(({ text }) => text));
		const withoutModel = !spans && replyTo(message);
		if (withoutModel && isUrgent(withoutModel)) return withoutModel;
		const reading = spans ? { ...reread(byWords, spans, library.centres), phoneCheck: triage } : byWords;
		return replyFrom(reading, await find(reading, context.previousTopic), { ...context, alarms: ALARMS });
	}

	return { reply, loadReader };
}
