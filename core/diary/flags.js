// A flag is a yes or no about a day. Five are built in, and the others are her own triggers.
import { LIMITS } from '../limits.js';
import { byOrder, foldName, idForName, tidyName } from './symptoms.js';
import { FLAGS } from './vocabulary.js';

export const SUGGESTED_TRIGGERS = ['Stress', 'Spicy food', 'Sugar', 'A warm room', 'A night shift'];

export const isBuiltInFlag = (id) => Object.hasOwn(FLAGS, id);

/** The built-in flags and then her triggers, as `{ id, name, isCustom, active }`. A hidden one keeps its history. */
export function flagsOf({ triggerDefs = [], user }) {
	const builtIn = Object.entries(FLAGS).map(([id, name]) => ({
		id,
		name,
		isCustom: false,
		active: !user?.hiddenFlags?.includes(id),
	}));
	const hers = triggerDefs
		.filter(({ id, deleted }) => !deleted && !isBuiltInFlag(id))
		.sort(byOrder)
		.map(({ id, name, active = true }) => ({ id, name, isCustom: true, active }));
	return [...builtIn, ...hers];
}

/** A check-in's answer for a flag or trigger: true, false, or null when it was not recorded. */
export function flagOn(checkIn, id) {
	const answer = isBuiltInFlag(id) ? checkIn?.[id] : checkIn?.triggers?.[id];
	return typeof answer === 'boolean' ? answer : null;
}

/** The fields to change so that a check-in gives this answer for a flag or trigger. */
export const flagChange = ({ triggers }, id, answer) =>
	isBuiltInFlag(id) ? { [id]: answer } : { triggers: { ...triggers, [id]: answer } };

/** The trigger that she has by a name, else a new one. Ids follow from names, so two phones make no duplicate. */
export function triggerNamed(name, triggerDefs = []) {
	const folded = foldName(name);
	const hers = triggerDefs.find((trigger) => foldName(trigger.name) === folded);
	if (hers) return hers;
	const id = idForName('trigger', name, triggerDefs);
	return { id, name: tidyName(name), active: true, order: triggerDefs.length };
}

/** The id of the built-in flag that has a name, if one has. */
export const builtInFlagNamed = (name) =>
	Object.keys(FLAGS).find((id) => foldName(FLAGS[id]) === foldName(name));

/** Why she cannot add a trigger by this name, or null when she can. */
export function triggerRefusal(name, triggerDefs) {
	const builtIn = FLAGS[builtInFlagNamed(name)];
	if (builtIn) return `${builtIn} is already on your list.`;
	const isNew = !triggerDefs.includes(triggerNamed(name, triggerDefs));
	return isNew && triggerDefs.length >= LIMITS.triggers
		? `You can have up to ${LIMITS.triggers} triggers of your own. Remove one to add another.`
		: null;
}

/** What she can switch on: the built-in flags but bleeding, the suggestions, and then those in her own words. */
export function triggerChoices({ triggerDefs, user }) {
	const suggested = SUGGESTED_TRIGGERS.map((name) => triggerNamed(name, triggerDefs));
	return [
		...flagsOf({ user }).filter(({ id }) => id !== 'period'),
		...suggested.map((trigger) => (triggerDefs.includes(trigger) ? trigger : { ...trigger, active: false })),
		...triggerDefs.filter((trigger) => !suggested.includes(trigger)),
	];
}
