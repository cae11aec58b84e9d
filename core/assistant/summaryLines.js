import { MOODS, SLEEP_QUALITIES } from '../diary/vocabulary.js';
import { SUMMARY } from '../schemas/chat.js';
import { counted } from '../words.js';
import { speaksOf } from './diary/subjects.js';

function rated(scale, mean) {
	const [below, above] = [Math.floor(mean), Math.ceil(mean)].map((step) => scale[step].toLowerCase());
	return `${below === above ? below : `between ${below} and ${above}`} on average (${mean} out of 5)`;
}

export const outOf = ({ days, knownDays, lacksNoes }, unit) =>
	lacksNoes ? counted(days, unit) : `${days} of ${counted(knownDays, `recorded ${unit}`)}`;

function patternLine({ sentence, support, total, strength }) {
	return `${sentence.replace(/\.$/, '')} (seen ${support} of ${total} times${strength === 'steady' ? '' : ', an early sign'}).`;
}

/** Every figure in a summary, as sentences. She sees these before sharing, and replies quote them. */
export function summaryLines({
	checkInCount,
	sleepQuality,
	sleepHours,
	roughNights,
	mood,
	lowMood,
	hotFlashCount,
	anxietyCount,
	symptoms = [],
	patterns = [],
}) {
	return [
		checkInCount > 0 && `You checked in on ${checkInCount} of the last ${SUMMARY.days} days.`,
		sleepQuality && `Your sleep was ${rated(SLEEP_QUALITIES, sleepQuality)}.`,
		Number.isFinite(sleepHours) && `You slept about ${counted(sleepHours, 'hour')} a night.`,
		roughNights?.knownDays && `You slept poorly on ${outOf(roughNights, 'night')}.`,
		mood && `Your mood was ${rated(MOODS, mood)}.`,
		lowMood?.knownDays && `You noted low mood on ${outOf(lowMood, 'day')}.`,
		hotFlashCount && `You logged ${counted(hotFlashCount, 'hot flash', 'hot flashes')}.`,
		anxietyCount && `You logged ${counted(anxietyCount, 'wave')} of anxiety.`,
		...symptoms.map((symptom) => `${symptom.name} came on ${outOf(symptom, 'day')}.`),
		...patterns.map(patternLine),
	].filter(Boolean);
}

/** The sentences of a summary on the things that a message names. */
export function linesAbout(message, summary) {
	const {
		sleepQuality,
		sleepHours,
		roughNights,
		mood,
		lowMood,
		hotFlashCount,
		anxietyCount,
		symptoms = [],
	} = summary;
	const names = (name) => speaksOf(message, name);
	return summaryLines({
		...(names('sleep') && { sleepQuality, sleepHours, roughNights }),
		...(names('mood') && { mood, lowMood }),
		...(names('flashes') && { hotFlashCount }),
		...(names('anxiety') && { anxietyCount }),
		symptoms: symptoms.filter(({ name }) => names(name)),
	});
}
