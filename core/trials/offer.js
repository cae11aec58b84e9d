import { isMedicine } from '../patterns/medicines.js';

const BUILT_IN = ['lateEvening', 'alcohol', 'caffeine'];

const anyOf = (words) => new RegExp(`\\b(${words.trim().split(/\s+/).join('|')})(e?s)?\\b`, 'i');

// She can name a trigger anything, and no list could hold every medicine or sport. So a break is offered only
// from what is known to be safe to go without.
const SAFE_TO_SKIP = anyOf(`
	alcohol wine beer gin cider prosecco spirit whiske?y vodka cocktail booze drink caffeine coffee espresso latte tea
	cola coke soda food meal dinner supper snack\\w* takeaway takeout spic[ey] curry chil+i sugar sugary sweet sweetener
	candy chocolate cake biscuit cookie dessert pudding ice.?cream cheese dairy milk gluten wheat bread pasta pizza carb meat salt
	salty soya? msg citrus tomato onion garlic egg nut crisp chip fried smoking cigarette vap(e|ing) room bedroom heat
	heating duvet blanket bath shower sauna tub screen phone tv scrolling news media nap stress\\w* overtime shift late
`);

const NEVER_SKIPPED = anyOf(`
	period bleeding spotting exercis\\w+ workout training gym yoga pilates run running jog\\w* walk\\w* swim\\w* cycling bike
	weight class sport danc\\w+ zumba spin hiit tennis hik(e|ing) water syrup drop
`);

const canGoWithout = ({ id, name }) =>
	name === undefined
		? BUILT_IN.includes(id)
		: SAFE_TO_SKIP.test(name) && !NEVER_SKIPPED.test(name) && !isMedicine({ name });

/**
 * The break that a finding between the items A and B suggests, as `{ flagId, outcomeId }`, or null. It takes a flag
 * that came with or before a harder day, and is never a medicine, a period or exercise.
 */
export function trialOffer({ finding: { kind, isHarder = true }, a, b }) {
	const [flag, outcome] = kind === 'co_occur' && a.isFelt ? [b, a] : [a, b];
	// A rough night is over before that date's drink or late evening.
	const cameAfter = kind === 'co_occur' && outcome.id === 'roughNight' && flag.name === undefined;
	const isOffered = !flag.isFelt && outcome.isFelt && isHarder && !cameAfter && canGoWithout(flag);
	return isOffered ? { flagId: flag.id, outcomeId: outcome.id } : null;
}
