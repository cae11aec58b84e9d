import { addDays, rangeEnding } from '../dates.js';
import { GOOD, readDays } from '../diary/days.js';
import { capitalised, counted, listed } from '../words.js';
import { ratingsOfEpisodes, symptomPairs } from './changes.js';
import { EPISODE_NOUNS, ratesInWords } from './episodeWords.js';
import { figuresFor } from './figures.js';
import { spokenName } from './phrases.js';
import { CHECK_INS_NEEDED } from './rules.js';
import { busiestPartOfDay } from './timeOfDay.js';

const MOST_NAMED = 3;

/** "4 of 6", "all 6", "none of 6" */
export const shareInWords = ({ days, knownDays }) =>
	days === knownDays && days > 2 ? `all ${days}` : `${days || 'none'} of ${knownDays}`;

/** "4 of 6 days", or "4 days" when those without it are not known. */
export const daysInWords = (measure, noun = 'day') =>
	measure.lacksNoes
		? counted(measure.days, noun)
		: `${shareInWords(measure)} ${noun}${measure.knownDays === 1 ? '' : 's'}`;

export const toHalves = (amount) => Math.round(amount * 2) / 2;

function symptomsSentence({ now }) {
	const [first] = now.symptoms;
	if (!first) return null;
	if (first.days === 0) return 'You logged no symptoms.';
	const logged = now.symptoms.filter(({ days }) => days > 0);
	if (logged.length === 1)
		return `The only symptom you logged was ${spokenName(first.name)}, on ${daysInWords(first)}.`;

	const tied = logged.filter(({ days }) => days === first.days);
	const named = tied.slice(0, MOST_NAMED).map(({ name }) => spokenName(name));
	if (tied.length > MOST_NAMED) named.push(counted(tied.length - MOST_NAMED, 'other'));
	const share = tied.every(({ knownDays }) => knownDays === first.knownDays);
	const when = share ? daysInWords(first) : counted(first.days, 'day');
	if (tied.length === logged.length) return `You logged ${listed(named)}, each on ${when}.`;
	return `${capitalised(listed(named))} came most often, ${tied.length > 1 ? 'each ' : ''}on ${when}.`;
}

/** People tire of tapping, so a move in her taps that her ratings do not share comes with a doubt. */
function doubtAbout(type, before, now) {
	const [was, is] = ratingsOfEpisodes(type, before, now) ?? [];
	if (!was) return '';
	const isDrop = now.episodes[type].mean < before.episodes[type].mean;
	const [lower, higher] = isDrop ? [is, was] : [was, is];
	return lower.mean > 0.85 * higher.mean
		? ` Your check-ins do not show the same ${isDrop ? 'drop' : 'rise'}.`
		: '';
}

function episodesSentence(type, { now, before, beforeName, canCompare }) {
	const [is, was] = [now.episodes[type], before.episodes[type]];
	const isCompared = canCompare(is, was);
	if (is.total === 0 && !(isCompared && was.total > 0)) return null;
	const [one, many] = EPISODE_NOUNS[type];
	const tally = is.total > 0 ? counted(is.total, one, many) : `no ${many}`;
	if (!isCompared) return `You logged ${tally} in ${counted(is.knownDays, 'day')}.`;

	// Totals compare fairly only over as many days, unless it is none against a few.
	const isNoneAgainstFew = is.total === 0 && was.mean < 1;
	const needsRates =
		Math.min(is.mean, was.mean) >= 1 || (is.knownDays !== was.knownDays && !isNoneAgainstFew);
	const [rate, earlier] = needsRates ? ratesInWords(is, was) : [tally, was.total || 'none'];
	if (rate.startsWith(`${earlier} `)) return `You logged ${rate}, much like ${beforeName}.`;
	return `You logged ${rate}, compared with ${earlier} in ${beforeName}.${doubtAbout(type, before, now)}`;
}

function timeOfDaySentence({ days, timeZone }) {
	const busiest = busiestPartOfDay(days, timeZone);
	return busiest && `Hot flashes were most common ${busiest.part}: ${busiest.count} of ${busiest.total}.`;
}

function nightsSentence({ now: { roughNight }, before, beforeName, canCompare }) {
	if (roughNight.knownDays === 0) return null;
	const was = before.roughNight;
	const isCompared = canCompare(roughNight, was) && roughNight.days + was.days > 0;
	const nights =
		roughNight.days > 0
			? `Sleep was rough on ${daysInWords(roughNight, 'night')}`
			: 'You logged no rough nights';
	const earlier = was.days > 0 && roughNight.days > 0 ? shareInWords(was) : was.days || 'none';
	return isCompared ? `${nights}, compared with ${earlier} in ${beforeName}.` : `${nights}.`;
}

function hoursSentence({ now: { sleepHours }, before, canCompare }) {
	if (sleepHours.knownDays < 2) return null;
	const slept = `You slept about ${counted(toHalves(sleepHours.mean), 'hour')} a night`;
	const gain = sleepHours.mean - before.sleepHours.mean;
	if (!canCompare(sleepHours, before.sleepHours) || Math.abs(gain) < 0.5) return `${slept}.`;
	return `${slept}, ${gain > 0 ? 'up' : 'down'} from about ${toHalves(before.sleepHours.mean)}.`;
}

function moodSentence({ now: { mood, lowMood } }) {
	if (mood.knownDays === 0) return null;
	const goodDays = mood.values.filter((rating) => rating >= GOOD).length;
	const good = `Your mood was good on ${daysInWords({ ...mood, days: goodDays })}`;
	if (goodDays === mood.knownDays) return `${good}.`;
	if (goodDays > 0) return `${good}, and ${lowMood.days > 0 ? `low on ${lowMood.days}` : 'never low'}.`;
	if (lowMood.days === 0) return 'Your mood was okay whenever you logged it.';
	return `Your mood was ${lowMood.mean < 0.5 ? 'mostly okay, and ' : ''}low on ${daysInWords(lowMood)}.`;
}

function easierSentence({ now, before, beforeName, canCompare, window }) {
	const hasEased = (was, is) =>
		canCompare(is, was) && is.days < was.days && was.mean - is.mean >= (window > 7 ? 0.15 : 0.25);
	const [easiest] = symptomPairs(before, now)
		.map(([was, is]) => ({ was, is }))
		.filter(({ was, is }) => hasEased(was, is) && hasEased(was.ratings, is.ratings))
		.sort((a, b) => b.was.mean - b.is.mean - (a.was.mean - a.is.mean));
	if (!easiest) return null;
	const { is, was } = easiest;
	const name = spokenName(is.name);
	return is.days > 0
		? `${capitalised(name)} eased to ${daysInWords(is)}, from ${shareInWords(was)} in ${beforeName}.`
		: `You did not log ${name} at all, down from ${daysInWords(was)} in ${beforeName}.`;
}

/** The line to open with: what got easier, or else whatever weighed on the most days. */
function headlineAmong(lines, { symptoms, roughNight, lowMood }) {
	const weights = {
		easier: 2,
		symptoms: symptoms[0]?.lacksNoes ? 0 : symptoms[0]?.mean,
		sleep: roughNight.mean,
		mood: lowMood.mean,
	};
	return [...lines].sort((a, b) => (weights[b.topic] ?? 0) - (weights[a.topic] ?? 0))[0];
}

/**
 * A few true sentences about the window that ends today, against the window before it, which `diary` should hold too.
 * @returns {{ checkInCount: number, lines: { topic: string, text: string }[], headline?: object }}
 */
export function periodInWords(diary, window, timeZone) {
	const range = rangeEnding(diary.today, window);
	const period = {
		window,
		timeZone,
		days: readDays(diary, range),
		now: figuresFor(diary, range),
		before: figuresFor(diary, rangeEnding(addDays(range.from, -1), window)),
		beforeName: window === 7 ? 'the week before' : `the ${window} days before`,
		canCompare: (is, was) => Math.min(is.knownDays, was.knownDays) >= CHECK_INS_NEEDED[window],
	};
	const texts = {
		symptoms: symptomsSentence(period),
		hot_flash: episodesSentence('hot_flash', period),
		timeOfDay: timeOfDaySentence(period),
		anxiety: episodesSentence('anxiety', period),
		sleep: nightsSentence(period),
		sleepHours: hoursSentence(period),
		mood: moodSentence(period),
		easier: easierSentence(period),
	};
	const lines = Object.entries(texts).flatMap(([topic, text]) => (text ? { topic, text } : []));
	return { checkInCount: period.now.checkInCount, lines, headline: headlineAmong(lines, period.now) };
}
