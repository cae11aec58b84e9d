import { isOfNight } from '../patterns/items.js';

const BUILT_IN = ['lateEvening', 'alcohol', 'caffeine'];

const oneOf = (words) => new RegExp(`^(${words.trim().split(/\s+/).join('|')})(e?s)?$`);

// She can name a trigger anything, and no list could hold every medicine or sport. So a break is offered only
// when every word of the name is known, and one of them is something that is safe to go without.
const SAFE_TO_SKIP = oneOf(`
	alcohol wine beer gin cider prosecco champagne spirit whiske?y vodka rum cocktail booze caffeine coffee espresso latte
	tea cola coke soda fizzy snack(ing)? takeaway takeout junk processed spic[ey] curry chil+i sugar sugary sweet sweetener
	candy chocolate cake biscuit cookie dessert pudding icecream cheese dairy milk gluten wheat bread pasta pizza carb meat
	salt salty soya? msg citrus tomato onion garlic egg nut crisp chip fried fatty smoking cigarette vap(e|ing) room bedroom
	heat heating duvet blanket sauna tub screen phone tv scrolling news media nap stress(ed|ful)? overtime shift
`);

// Nobody can go without these, but she can without a late, hot or heavy one.
const EVERYDAY = oneOf('food meal dinner supper lunch eating drink bath shower night bedtime work(ing)?');
const TOO_MUCH = oneOf('late hot heavy big large rich fast energy');

const FILLER = oneOf(`
	an? the of and or in at before after too much lot red white dark black green diet strong warm stuffy electric social
	glass morning afternoon evening day time bed family
`);

function canGoWithout({ id, name }) {
	if (name === undefined) return BUILT_IN.includes(id);
	const words =
		name
			.toLowerCase()
			.replace(/ice.cream/, 'icecream')
			.match(/\p{L}+/gu) ?? [];
	const has = (kind) => words.some((word) => kind.test(word));
	const isKnown = (word) => [SAFE_TO_SKIP, EVERYDAY, TOO_MUCH, FILLER].some((kind) => kind.test(word));
	return words.every(isKnown) && (has(SAFE_TO_SKIP) || (has(EVERYDAY) && has(TOO_MUCH)));
}

/**
 * The break that a finding between the items A and B suggests, as `{ flagId, outcomeId }`, or null. It takes a flag
 * that came with or before a harder day, and is never a medicine, a period or exercise.
 */
export function trialOffer({ finding: { kind, lag, isHarder = true }, a, b }) {
	const [flag, outcome] = kind === 'co_occur' && a.isFelt ? [b, a] : [a, b];
	// A night is over before that date's drink or late evening.
	const cameAfter = (kind === 'co_occur' || lag === 0) && isOfNight(outcome) && flag.name === undefined;
	const isOffered = !flag.isFelt && outcome.isFelt && isHarder && !cameAfter && canGoWithout(flag);
	return isOffered ? { flagId: flag.id, outcomeId: outcome.id } : null;
}
