import { DEFAULT_SYMPTOMS } from '../../diary/symptoms.js';
import { medicineOf } from '../../treatments/medicineOf.js';
import { capitalised } from '../../words.js';
import { treatmentsNamed } from '../draft/tickedDoses.js';
import { triggerNameOf } from '../readers/tags.js';
import { dayNumberIn, numberIn, tickIn } from '../sheets/cells.js';
import { isSymptomName, usualSymptomName } from '../symptomNames.js';
import { leftOut, likelyTop, sure, unclear } from './describeColumn.js';
import { guessDates } from './guessDates.js';
import { guessLength, guessRating, guessSleep } from './guessRatings.js';
import { KINDS } from './kinds.js';

const KIND_OF_FIELD = {
	period: 'bleeding',
	flow: 'bleeding',
	spotting: 'spotting',
	bleedExpected: 'bleedExpected',
	sleepSource: 'sleepSource',
	timesWoken: 'timesWoken',
	moodTags: 'list',
	symptomList: 'list',
	note: 'note',
};

const UNKNOWN = 'Evenkeel could not tell what this column holds.';
const COUNT_WORDS = /\b(?:count|episodes|number|num|no|of|how many|times|per day|total|daily)\b/g;
const LEVEL_WORDS = /^(?:is|has|had|any) (?:an? )?| (?:level|score|rating|intensity|today)$/gi;
const DOSE_WORDS = /\b(?:taken?|took|doses?)\b/gi;
const MEDICINE =
	/\b(?:[hm][rh]t|taken?|took|doses?|meds?|medications?|medicines?|pills?|tablets?|patch|supplements?)\b/;
const DURATION = /^(?:total )?duration\b/;
// Days that are numbered past this may well count a whole cycle.
const USUAL_PERIOD_DAYS = 10;
const IN_BED = /\bin bed\b/;

const isYesOrNo = (text) => tickIn(text) !== undefined || numberIn(text) <= 1;

const episodeTypeOf = ({ words }) =>
	DEFAULT_SYMPTOMS.find(({ name }) => name === usualSymptomName(words.replace(COUNT_WORDS, '')))?.episodeType;

/** For a symptom, or for the severity beside a list of them. `top` is where the sheet's other scales end. */
function guessStrength(column, reading, top) {
	const [lowest = 0, highest] = column.scale ?? [];
	if (column.startsAtNone) return { reading: { ...reading, scale: column.scale } };
	// On a scale from 1, the 1 could be none or mild.
	const isStated = highest && (lowest === 0 || highest === 3);
	if (isStated || !(highest || top)) return { reading: { ...reading, scale: [0, highest ?? 3] } };
	return unclear('The file does not say which numbers mean none, and which severe.', {
		...reading,
		scale: [0, highest ?? top],
	});
}

function guessField(column, { hasList }) {
	const { field, words } = column;
	if (field === 'calendar') return leftOut('This only numbers or times the rows.');
	if (field === 'mood') return guessRating('mood', column);
	if (KIND_OF_FIELD[field]) return sure(KIND_OF_FIELD[field]);
	if (field !== 'severity') return sure('trigger', { name: triggerNameOf(field, []) });
	const top = column.goesAbove(3) ? likelyTop(column) : undefined;
	if (hasList) return guessStrength(column, { as: 'severity' }, top);
	return unclear(`The file does not say what this is the ${words} of.`, {
		as: 'symptom',
		scale: [0, top ?? 3],
	});
}

/** "Period" and "Hours" mean other things too. Oura numbers each sleep under "period". */
function guessDoubleMeaning({ name, field, texts, numbers }, { isFromDevice, isAboutSleep }) {
	if (/^hours$/i.test(name) && !isAboutSleep)
		return unclear('The file does not say what these are hours of.', { as: 'sleepLength', unit: 'hours' });
	const numbered = unclear('The file does not say what these numbers mean.', { as: 'bleeding' });
	if (KIND_OF_FIELD[field] === 'bleeding' && texts.some((text) => dayNumberIn(text) > USUAL_PERIOD_DAYS))
		return numbered;
	if (/^(?:period day|day of period)$/i.test(name)) return numbered;
	if (!/^periods?$/i.test(name) || numbers.length < texts.length) return undefined;
	if (isFromDevice) return leftOut('This seems to number your sleeps.', { as: 'bleeding' });
	return numbers.at(-1) > 1 ? numbered : undefined;
}

function guessHabit(column, { triggerDefs, treatments }) {
	const { name, words, texts } = column;
	const medicine = name.replace(DOSE_WORDS, '').trim() || name;
	const isTicks = texts.every(isYesOrNo);
	const isDoses = column.mostly((text) => KINDS.dose.valueIn(text) !== undefined);
	if (isDoses && treatmentsNamed(medicine, treatments).length > 0) return sure('dose', { name: medicine });
	if (isTicks && triggerNameOf(name, triggerDefs))
		return sure('trigger', { name: triggerNameOf(name, triggerDefs) });
	if (isDoses && (MEDICINE.test(words) || medicineOf({ name }).ingredient))
		return unclear('This looks like doses, of a treatment that is not on your list.', {
			as: 'dose',
			name: medicine,
		});
	return leftOut(UNKNOWN);
}

/** The symptom that a column is recognisably about, by its heading or by words such as "mild" under it. */
function symptomOf(column, { symptomDefs }) {
	if (column.field || column.isCount || column.markedAs || !column.name) return undefined;
	const isRated = (text) => KINDS.symptom.valueIn(text, { scale: [0, 100] }) !== undefined;
	if (!column.mostly((text) => isRated(text) || /^\d\W/.test(text))) return undefined;
	const name = [column.name, column.name.replace(LEVEL_WORDS, '')].find((each) =>
		isSymptomName(each, symptomDefs),
	);
	const isInWords = column.texts.some((text) => /^severe$/i.test(text)) && column.texts.every(isRated);
	return name ?? (isInWords && !triggerNameOf(column.name, []) ? column.name : undefined);
}

/** In Evenkeel's own sheet, whatever is no field or count is one of her symptoms. */
function guessOwnColumn(column) {
	if (column.markedAs === 'trigger') return sure('trigger', { name: column.name });
	if (column.field || column.isCount) return undefined;
	return sure('symptom', { name: column.name, scale: [0, 3], isExact: true });
}

/**
 * How to read each described column: `{ reading }`, and for one that is left out the `reason`, the `likely` readings
 * and whether it `isUnclear` enough to ask her. `hers` holds her symptoms, triggers and treatments.
 */
export function guessColumns(columns, hers) {
	const hasField = (name) => columns.some(({ field }) => field === name);
	const isOwnSheet = hasField('sleepSource') && hasField('bleedExpected');
	const filled = columns.filter(({ texts }) => texts.length > 0);
	const dates = guessDates(filled.filter(({ field, markedAs }) => !markedAs && (field || !isOwnSheet)));

	const isAboutSleep = columns.some(({ words }) => /sleep|\bbed/.test(words));
	const isFromDevice =
		isAboutSleep && columns.some(({ words }) => /\b(?:rem|deep|latency|efficiency|hrv)\b/.test(words));
	const symptoms = new Map(
		filled.map((column) => [column, symptomOf(column, hers)]).filter(([, name]) => name),
	);
	const isOnAnotherScale = (column) =>
		!column.scale && column.goesAbove(3) && episodeTypeOf(column) !== 'hot_flash';
	const tops = [...symptoms.keys()].filter(isOnAnotherScale).map(likelyTop);

	function guessSymptom(column) {
		const name = symptoms.get(column);
		// Two columns such as "Tired" and "Fatigue" are two things to her, so they are not merged.
		const twins = [...symptoms.values()].filter(
			(other) => usualSymptomName(other) === (usualSymptomName(name) ?? null),
		);
		const reading = { as: 'symptom', name: capitalised(name), isExact: twins.length > 1 };
		const count = { as: 'count', type: 'hot_flash' };
		const isFlashes = episodeTypeOf(column) === 'hot_flash' && !column.scale;
		if (isFlashes && tops.length === 0 && column.goesAbove(3, 0)) return { reading: count };

		// Beside a symptom that goes up to 10, a 3 is unlikely to be severe.
		const top = tops.length > 0 && column.numbers.at(-1) > 1 ? Math.max(...tops) : undefined;
		const guess = guessStrength(column, reading, top);
		return isFlashes && guess.isUnclear ? { ...guess, likely: [...guess.likely, count] } : guess;
	}

	function guess(column) {
		const known = dates.get(column) ?? ((isOwnSheet || column.markedAs) && guessOwnColumn(column));
		if (known) return known;
		if (!column.name) return leftOut('The column has no heading.');
		if (symptoms.has(column)) return guessSymptom(column);
		if (column.isCount && episodeTypeOf(column)) return sure('count', { type: episodeTypeOf(column) });
		if (column.isCount) return leftOut('Evenkeel counts only hot flashes, waves of anxiety and times woken.');
		return (
			guessDoubleMeaning(column, { isFromDevice, isAboutSleep }) ??
			guessSleep(column) ??
			(column.field ? guessField(column, { hasList: hasField('symptomList') }) : guessHabit(column, hers))
		);
	}

	const guesses = columns.map(guess);
	// A bare "intensity" is most likely that of the sheet's symptom.
	for (const likely of guesses.flatMap((each) => each.likely ?? []))
		if (likely.as === 'symptom') likely.name ??= capitalised([...symptoms.values()][0] ?? '');

	// In a sheet about sleep, "Duration" is its length. Time in bed is the last resort.
	const has = (as) => guesses.some(({ reading }) => reading.as === as);
	const named = (pattern) => filled.find(({ words, index }) => pattern.test(words) && guesses[index].reason);
	const length = named(DURATION) ?? (!has('sleepEnd') && named(IN_BED));
	const isOnlySleep = isAboutSleep && symptoms.size === 0 && !has('trigger');
	if (length && isOnlySleep && !has('sleepLength')) guesses[length.index] = guessLength(length);
	return guesses;
}
