import { clarityOf, memoryOf } from './clarity.js';
import { withoutFirst } from './figures.js';

/** The known days that each side of a comparison needs. */
export const DAYS_TO_COMPARE = 7;

// The smallest difference in a measure's mean that she would notice.
const NOTICEABLE = { severity: 0.3, share: 0.2, hours: 0.5, wakings: 0.5, episodes: 0.3 };

// What most treatments are for, and so needs less proof.
const MAIN_TROUBLES = ['hot_flash', 'night-sweats'];

const isMainTrouble = ({ id, thing = id }) => MAIN_TROUBLES.includes(thing);

// How many days count as one grows with the memory of her measures, by a slope that was set by simulation.
const SPELLS = { mainSlope: 30, otherSlope: 55, mostDays: 9 };

// A treatment can take weeks to work, so the later days are tried without their first third too, against a higher bar.
const SETTLING = { share: 1 / 3, bar: 1.2 };

// The more things are compared, the more chances there are of a fluke. Among ten, the bar is 2.9 or 3.1.
const clarityNeeded = (measure, comparisons) =>
	Math.sqrt((isMainTrouble(measure) ? 3.7 : 5) + 2 * Math.log(comparisons));

const riseOf = ([before, after]) => after.mean - before.mean;

/** A few weeks of one measure say little about its spells, so her other `memories` count beside its own. */
function spellDaysOf(pair, memories) {
	const own = memoryOf(pair) ?? 0;
	const memory = memories.reduce((sum, each) => sum + each, 2 * own) / (memories.length + 2);
	const slope = isMainTrouble(pair[1]) ? SPELLS.mainSlope : SPELLS.otherSlope;
	return Math.min(1 + slope * Math.max(0, memory), SPELLS.mostDays);
}

/**
 * Whether a measure differs between two ranges by enough to notice, and by more than its usual ups and downs.
 * `comparisons` is how many measures are being looked at together. Given their `memories`, it allows for long spells.
 */
export function isClearChange(before, after, { comparisons = 1, memories } = {}) {
	const rise = riseOf([before, after]);
	if (before.knownDays < DAYS_TO_COMPARE || Math.abs(rise) < NOTICEABLE[after.kind]) return false;
	const spellDays = memories ? spellDaysOf([before, after], memories) : 1;
	const reaches = (later, bar) =>
		later.knownDays >= DAYS_TO_COMPARE &&
		rise * riseOf([before, later]) > 0 &&
		clarityOf(before, later, spellDays) >= bar * clarityNeeded(after, comparisons);
	const settled = withoutFirst(after, Math.floor(after.knownDays * SETTLING.share));
	return reaches(after, 1) || (settled.knownDays >= 2 * DAYS_TO_COMPARE && reaches(settled, SETTLING.bar));
}

/** Each symptom that is known in both ranges, as `[before, after]`. */
export const symptomPairs = (earlier, later) =>
	later.symptoms
		.map((after) => [earlier.symptoms.find(({ id }) => id === after.id), after])
		.filter(([before, after]) => before && !before.lacksNoes && !after.lacksNoes);

/** Her ratings of an episode type's symptom in both ranges, if she rates it on most days that bring it. */
export function ratingsOfEpisodes(type, earlier, later) {
	const isUsuallyRated = ([was, is]) =>
		was.ratings.days + is.ratings.days > was.unticked.length + is.unticked.length;
	return symptomPairs(earlier, later)
		.filter((pair) => pair[1].loggedAlsoAs === type && isUsuallyRated(pair))
		.map((pair) => pair.map(({ ratings }) => ratings))
		.find((pair) => pair.every(({ knownDays }) => knownDays > 0));
}

function changeOf([before, after], tested = [before, after]) {
	const { id, kind, name } = after;
	const isEasier = kind === 'hours' ? after.mean > before.mean : after.mean < before.mean;
	return { id, kind, name, before, after, isEasier, clarity: clarityOf(...tested) };
}

const meanWithEpisodes = ({ ratings, unticked }) =>
	unticked.reduce((sum, severity) => sum + severity, ratings.total) / ratings.knownDays;

/** A symptom's pair at the level that moved most in the way that her ratings did: any, moderate or severe. */
export function levelThatMovedMost(pair) {
	const way = Math.sign(riseOf(pair.map(({ ratings }) => ratings)));
	const levels = [pair, pair.map(({ strong }) => strong), pair.map(({ severe }) => severe)];
	return levels.reduce((best, level) => (way * riseOf(level) > way * riseOf(best) ? level : best));
}

/**
 * Her own ratings decide, so that starting or stopping tapping makes no change. Episodes on days when she left the
 * symptom unticked can only hold one back.
 */
function symptomChange(pair, doubts) {
	const ratings = pair.map((side) => side.ratings);
	if (!isClearChange(...ratings, doubts)) return null;
	const way = Math.sign(riseOf(ratings));
	if (way * (meanWithEpisodes(pair[1]) - meanWithEpisodes(pair[0])) < NOTICEABLE.severity) return null;
	const told = levelThatMovedMost(pair);
	return way * riseOf(told) > 0 ? { ...changeOf(told, ratings), thing: pair[1].loggedAlsoAs } : null;
}

/**
 * What clearly changed between two results of `figuresFor`, clearest first: symptoms, episodes, rough nights, low mood,
 * hours of sleep and times woken. People tire of tapping, so where she also rates a symptom, its episodes only put
 * a number to a change that her ratings show. `caution` sets the bar as if that many times more were compared.
 * @returns {{ id: string, kind: string, name: string, before: object, after: object, isEasier: boolean }[]}
 */
export function clearChanges(earlier, later, { caution = 1, allowsForSpells = true } = {}) {
	const symptoms = symptomPairs(earlier, later).filter((pair) =>
		pair.some(({ ratings }) => ratings.total > 0),
	);
	const others = ['roughNight', 'lowMood', 'sleepHours', 'timesWoken']
		.map((id) => [earlier[id], later[id]])
		.filter((pair) => pair.some(({ total }) => total > 0));
	// Episodes always count as one, so that tapping does not move the bar for anything else.
	const comparisons = caution * (symptoms.length + others.length + 1);
	const answered = symptoms.map((pair) => pair.map(({ ratings }) => ratings)).concat(others);
	const memories = allowsForSpells && answered.flatMap((pair) => memoryOf(pair) ?? []);
	const doubts = { comparisons, memories };
	const changes = [
		...symptoms.flatMap((pair) => symptomChange(pair, doubts) ?? []),
		...others.filter((pair) => isClearChange(...pair, doubts)).map((pair) => changeOf(pair)),
	];

	for (const type of Object.keys(later.episodes)) {
		const pair = [earlier.episodes[type], later.episodes[type]];
		if (!isClearChange(...pair, doubts)) continue;
		const change = changeOf(pair);
		const rated = changes.findIndex(({ thing }) => thing === type);
		if (rated < 0 && !ratingsOfEpisodes(type, earlier, later)) changes.push(change);
		else if (changes[rated]?.isEasier === change.isEasier) changes[rated] = change;
	}
	return changes.sort((a, b) => b.clarity - a.clarity);
}

/** The clearest `most` of some changes, with room kept for one that went the other way. */
export function clearestEachWay(changes, most) {
	const shown = changes.slice(0, most);
	const contrary = changes.find(({ isEasier }) => isEasier !== changes[0].isEasier);
	return contrary && !shown.includes(contrary) ? [...shown.slice(0, -1), contrary] : shown;
}

/** What moved, but could be a passing spell. Episodes count here if her ratings only lean the same way. */
export function unsureChanges(earlier, later, { caution = 1 } = {}) {
	const moved = clearChanges(earlier, later, { caution, allowsForSpells: false });
	const tapped = Object.keys(later.episodes).flatMap((type) => {
		const pair = [earlier.episodes[type], later.episodes[type]];
		const ratings = ratingsOfEpisodes(type, earlier, later);
		const leans = ratings && Math.sign(riseOf(pair)) * riseOf(ratings) >= NOTICEABLE.severity;
		return leans && isClearChange(...pair, { comparisons: caution }) ? changeOf(pair) : [];
	});
	return [...moved, ...tapped.filter(({ id }) => !moved.some((change) => change.id === id))];
}
