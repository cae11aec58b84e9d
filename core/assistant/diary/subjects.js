import { wordsIn } from '../../library/search.js';
import { stem } from '../../library/stem.js';

// The first word of each is the one in the diary's own name for it.
const SAME_THINGS = [
	'sleep slept insomnia woken waking',
	'headaches migraine',
	'alcohol wine drink drank booze',
	'caffeine coffee',
	'exercise workout gym',
	'tiredness tired fatigue energy exhausted',
	'anxiety anxious panic',
	'fog foggy memory',
	'dizziness dizzy',
	'breasts boobs',
	'bleeding bleed bled period cycle',
];
const USUAL_STEMS = new Map(
	SAME_THINGS.map((line) => line.split(' ').map(stem)).flatMap((stems) =>
		stems.map((each) => [each, stems[0]]),
	),
);
const TOO_GENERAL = new Set(
	'night day week month last low hot pain trouble time hour rough quality often came come went after many worse better average usual seem feel together'
		.split(' ')
		.map(stem),
);

const subjectsIn = (text) =>
	wordsIn(text.replace(/\b(bad|rough|good) nights?\b/gi, 'sleep'))
		.map((word) => USUAL_STEMS.get(stem(word)) ?? stem(word))
		.filter((word) => !TOO_GENERAL.has(word));

/** Whether a message speaks of something in her diary, by its name or by an everyday word for it. */
export function speaksOf(message, name) {
	const asked = subjectsIn(message);
	const own = subjectsIn(name);
	return own.length > 0
		? own.some((word) => asked.includes(word))
		: message.toLowerCase().includes(name.toLowerCase());
}

export const asksAboutLinks = (message) =>
	/\b(pattern|trigger|affect|link|connect|related|follow|sets? off|go(es)? with|noticed|stands? out|after|makes? my|helps? my|on days)/i.test(
		message,
	);

export const asksForOverview = (message) =>
	/\b(how (am|have) i|am i (getting|improving)|(my|this) (last )?(week|month|diary|data|stats)|summar|sum up|symptoms?|bothers|logged|checked in)/i.test(
		message,
	);
