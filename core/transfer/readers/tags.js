// Another app's tags, and the lists that she writes in one cell. Each is read as she has placed it, or as guessed.
import { SUGGESTED_TRIGGERS } from '../../diary/flags.js';
import { FLAGS } from '../../diary/vocabulary.js';
import { capitalised } from '../../words.js';
import { plainWords, spellings } from '../plainWords.js';
import { isBlank, moodTagIn, severityIn, tickIn } from '../sheets/cells.js';
import { fieldNamed } from '../sheets/headings.js';
import { isSymptomName } from '../symptomNames.js';

const UNPLACED = 'This could mean anything, so it is left out until you say what it is.';

const sleepQualityOf = spellings([
	[2, 'bad sleep, poor sleep'],
	[3, 'medium sleep'],
	[4, 'good sleep'],
]);

/** The name of the habit or trigger that a label such as "☕ Coffee" stands for, or undefined. */
export function triggerNameOf(label, triggerDefs) {
	const field = fieldNamed(label);
	if (field in FLAGS && field !== 'period') return FLAGS[field];
	const names = [...triggerDefs.map(({ name }) => name), ...SUGGESTED_TRIGGERS];
	return names.find((name) => name === label || (plainWords(name) && plainWords(name) === plainWords(label)));
}

export function guessTag(label, { symptomDefs, triggerDefs }) {
	const field = fieldNamed(label);
	if (moodTagIn(label)) return { as: 'feeling', tag: moodTagIn(label) };
	if (sleepQualityOf(label)) return { as: 'sleepQuality', rating: sleepQualityOf(label) };
	if (field === 'period') return { as: 'bleeding' };
	if (field === 'spotting') return { as: 'spotting' };
	if (isSymptomName(label, symptomDefs)) return { as: 'symptom', name: capitalised(label) };
	const name = triggerNameOf(label, triggerDefs);
	return name ? { as: 'trigger', name } : { as: 'nothing' };
}

/** A `severity` of 0 says that it was absent, and none that it was ticked. The file may say that it `isSymptom`. */
export function recordTag(draft, date, label, { severity, isSymptom } = {}) {
	const guess = () => (isSymptom ? { as: 'symptom', name: capitalised(label) } : guessTag(label, draft.hers));
	const { as, name = label, tag, rating } = draft.choices.tag(label, guess);
	const isPresent = severity !== 0;
	if (as === 'nothing') draft.skip(`${date}, ${label}`, UNPLACED);
	else if (as === 'symptom' && severity === undefined) draft.tickSymptom(date, name);
	else if (as === 'symptom') draft.rateSymptom(date, name, severity);
	else if (as === 'trigger') draft.setFlag(date, name, isPresent);
	else if (as === 'dose') draft.tickDose(date, name, isPresent);
	else if (as === 'bleeding') draft.set(date, 'period', isPresent);
	else if (!isPresent) return;
	else if (as === 'spotting') draft.addSpotting(date);
	else if (as === 'feeling') draft.tagMood(date, tag);
	else if (as === 'mood') draft.addMood(date, rating);
	else if (as === 'sleepQuality') draft.set(date, 'sleepQuality', rating);
	else if (as === 'note') draft.addNote(date, label);
}

const STRENGTH =
	/^(?:an? )?(no|not|without|mild|slight|moderate|bad|very bad|really bad|severe|terrible|awful) /i;

const severityOfWord = spellings([
	[0, 'no, not, without'],
	[1, 'mild, slight'],
	[2, 'moderate, bad'],
	[3, 'very bad, really bad, severe, terrible, awful'],
]);

/** What a cell such as "no hot flushes today, bad headache" lists, as `{ label, severity }`. */
export const listedIn = (text) =>
	text
		.split(/[,;|\n]|\. | but | and (?=no |an? )/i)
		.map((phrase) => phrase.trim().replace(/(?: (?:today|again|all day|last night))?\.?$/i, ''))
		.filter((phrase) => /\p{L}/u.test(phrase) && !isBlank(phrase))
		.filter((phrase) => moodTagIn(phrase) || (severityIn(phrase) ?? tickIn(phrase)) === undefined)
		.map((phrase) => ({
			label: phrase.replace(STRENGTH, '').replace(/^an? /i, ''),
			severity: severityOfWord(STRENGTH.exec(phrase)?.[1] ?? ''),
		}));
