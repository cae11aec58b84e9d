// Loaded on first use. It imports nothing else from core, or the web build would fetch what they share at launch.
import flashes from './lessons/flashes.js';
import keepingOn from './lessons/keepingOn.js';
import sleep from './lessons/sleep.js';
import whatIsHappening from './lessons/whatIsHappening.js';

/**
 * Each lesson's `{ pages, takeaway, toTry, guide?, sources }`, by its id. A page has a `title` and paragraphs of
 * `text`, and then any of these, in this order:
 *
 * - `points`: a list of `[heading, words]`.
 * - `recall`: `{ id, label }`, an earlier answer of hers.
 * - `diary`: the name of a note in diaryNotes.js.
 * - `guide`: the id of a guide to try there and then.
 * - `quiz`: `{ question, options }`, each option `[words, reply]`. Nothing is marked or kept.
 * - `choose`: `{ id, label, options }`, to tick any of.
 * - `write`: a list of `{ id, label, example, longest? }`, to answer in her own words.
 * - `shows`: 'bother' for her weekly ratings, 'planFields' to edit her plan, 'plan' to read it, or 'urgentHelp'.
 *
 * Her answers are stored under these ids and option names, so they must not change.
 */
export const LESSON_TEXTS = { ...whatIsHappening, ...flashes, ...sleep, ...keepingOn };
