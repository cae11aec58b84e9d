import { rangeEnding } from '../../dates.js';
import { flagsOf } from '../../diary/flags.js';
import { figuresFor } from '../../patterns/figures.js';
import { findingsAmong } from '../../patterns/findings.js';
import { itemsIn } from '../../patterns/items.js';
import { windowsFor } from '../../patterns/rules.js';
import { steadyFindings } from '../../patterns/steadyFindings.js';
import { isOngoing } from '../../treatments/events.js';
import { isHrt } from '../../treatments/hormones.js';
import { medicineOf } from '../../treatments/medicineOf.js';
import { counted } from '../../words.js';
import { summaryOf } from '../summary.js';
import { linesAbout, outOf, summaryLines } from '../summaryLines.js';
import { asksIfItWorks } from './questions.js';
import { spansAskedAbout } from './spans.js';
import { asksAboutLinks, asksForOverview, speaksOf } from './subjects.js';

const DAYS_FOR_FINDINGS = 90;
const MOST_FINDINGS = 3;

const HRT = /\b(hrt|mht|hormone (therapy|treatment)|o?estrogen|progest\w+)\b/i;
const FORM = /\b(patch|gel|spray|coil)/i;
const ANY_TREATMENT = /\b(treatments?|medicines?|medications?|meds|tablets|pills|dose|taking)\b/i;
const ASKS_OF_IT = /^(is|has|are|have) (it|they)\b/im;
const SAYS_WHAT_IT_IS = /\b(take|on|started|began|use|using|tried|prescribed) (?!(it|them|on|in)\b)[a-z]/i;
const CHANGE = /\b(better|worse|improv\w*|eas(ed|ing)|more|fewer|less|chang\w+|compar\w+)\b/i;

/** How much of the diary the answer to a message needs. */
export function rangeToAnswer(message, today, leastDays = DAYS_FOR_FINDINGS) {
	const ranges = [
		...spansAskedAbout(message, today).map(({ range }) => range),
		rangeEnding(today, leastDays),
	];
	return { from: ranges.map(({ from }) => from).sort()[0], to: today };
}

/** @returns {'treatments' | 'cycles' | 'figures'} */
export function partOfDiaryAskedAbout(message, treatments) {
	const isNamed = treatments.some(({ name }) => namesTreatment(message, name));
	if (isNamed || asksIfItWorks(message) || [HRT, FORM, ANY_TREATMENT].some((words) => words.test(message)))
		return 'treatments';
	return speaksOf(message, 'bleeding') ? 'cycles' : 'figures';
}

// "Sleep tablets" is not named by a question about her sleep.
const namesTreatment = (message, name) =>
	speaksOf(message, name.replace(/\b(sleep\w*|mood|vaginal|joint|anxiety)\b/gi, '-'));

/** The treatments that a message means, latest first: those that it names, else those of the sort that she takes. */
export function treatmentsAskedAbout(message, treatments, today) {
	const started = treatments
		.filter(({ startDate }) => startDate <= today)
		.sort((a, b) => b.startDate.localeCompare(a.startDate));
	const form = message.match(FORM)?.[1].toLowerCase();
	const leavesItOpen = ASKS_OF_IT.test(message) && !SAYS_WHAT_IT_IS.test(message);
	const meansAny = !form && (ANY_TREATMENT.test(message) || leavesItOpen);
	const [meant = []] = [
		started.filter(({ name }) => namesTreatment(message, name)),
		started.filter((treatment) => form && medicineOf(treatment).form === form),
		started.filter((treatment) => (HRT.test(message) ? isHrt(treatment) : meansAny)),
	].filter((some) => some.length > 0);
	const ongoing = meant.filter((treatment) => isOngoing(treatment, today));
	return ongoing.length > 0 ? ongoing : meant;
}

/** What some days show of the things that a message names. Something that never came is said too. */
function linesFor(message, diary, range) {
	const figures = figuresFor(diary, range);
	const flags = figures.flags.filter(({ name, knownDays }) => knownDays > 0 && speaksOf(message, name));
	return [
		...flags.map((flag) => `You noted ${flag.name.toLowerCase()} on ${outOf(flag, 'day')}.`),
		...linesAbout(message, summaryOf(figures)),
	];
}

function overviewFor(message, diary, range) {
	const { checkInCount, sleepQuality, mood, symptoms } = summaryOf(figuresFor(diary, range));
	const commonest = symptoms.filter(({ days }) => days > 0).slice(0, 3);
	if (/symptom|bother/i.test(message) || checkInCount === 0) return summaryLines({ symptoms: commonest });
	return [
		`You checked in on ${counted(checkInCount, 'day')}.`,
		...summaryLines({ sleepQuality, mood, symptoms: commonest }),
	];
}

export const namesSomething = (message, diary) =>
	[{ name: 'sleep mood flashes anxiety' }, ...(diary.symptomDefs ?? []), ...flagsOf(diary)].some(({ name }) =>
		speaksOf(message, name),
	);

/** Her figures for the days that she asks about, and for the days before if she asks what has changed. */
export function figureParagraphs(message, diary) {
	const [asked, before] = spansAskedAbout(message, diary.today);
	const read = namesSomething(message, diary) ? linesFor : overviewFor;
	const [now, earlier] = [asked, before].map(({ range }) => read(message, diary, range).join(' '));
	const asksAboutChange = before.isNamed || (CHANGE.test(message) && !asksAboutLinks(message));
	return [
		now ? `${asked.words}: ${now}` : `${asked.words}, nothing was recorded on that.`,
		...(earlier && asksAboutChange ? [`${before.words}: ${earlier}`] : []),
	];
}

export const findingInWords = ({ sentence, detail, caution, strength }) =>
	[sentence, detail, strength === 'early' && 'This is an early sign', caution]
		.filter(Boolean)
		.map((words) => words.replace(/\.?$/, '.'))
		.join(' ');

/** Paragraphs that answer a question from its `rangeToAnswer` of her diary. The free tier's findings are the week's. */
export function answerFromDiary(message, diary, hasPlus) {
	const isSpecific = namesSomething(message, diary);
	const steady = steadyFindings(diary, windowsFor(hasPlus)).filter(({ kind }) => kind !== 'cycle');
	const [findings = []] = [steady, findingsAmong(itemsIn(diary, hasPlus ? 30 : 7))]
		.map((some) => some.filter(({ sentence }) => !isSpecific || speaksOf(message, sentence)))
		.filter((some) => some.length > 0)
		.map((some) => some.slice(0, MOST_FINDINGS).map(findingInWords));

	if (asksAboutLinks(message)) {
		const links =
			findings.length > 0
				? findings
				: [`${hasPlus ? 'Your diary shows' : 'This week shows'} no clear link so far.`];
		return [...links, ...(isSpecific ? figureParagraphs(message, diary) : [])];
	}
	if (!isSpecific && !asksForOverview(message))
		return ['That is not something that you track.', 'You can add it to your symptoms in Settings.'];
	return [...figureParagraphs(message, diary), ...findings.slice(0, 1)];
}
