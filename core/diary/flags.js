// A flag is a yes or no about a day. Five are built in, and the others are her own triggers.
import fnv1a from '@sindresorhus/fnv1a';
import { LIMITS } from '../limits.js';
import { byOrder, foldName, tidyName } from './symptoms.js';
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
	let id = `trigger-${fnv1a(folded, { size: 64 }).toString(36)}`;
	// One that she has renamed keeps the id of its first name.
	while (triggerDefs.some((trigger) => trigger.id === id)) id += '-';
	return { id, name: tidyName(name), active: true, order: triggerDefs.length };
}

/** Why she cannot add a trigger by this name, or null when she can. */
export function triggerRefusal(name, triggerDefs) {
	const builtIn = Object.values(FLAGS).find((flag) => foldName(flag) === foldName(name));
	if (builtIn) return `${builtIn} is already on your list.`;
	const isNew = !triggerDefs.includes(triggerNamed(name, triggerDefs));
	return isNew && triggerDefs.length >= LIMITS.triggers
		? `You can have up to ${LIMITS.triggers} triggers of your own. Remove one to add another.`
		: null;
}
