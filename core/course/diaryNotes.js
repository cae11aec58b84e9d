// What a lesson says about her own diary. Each note is a list of sentences, empty when she has logged too little.
import { rangeEnding } from '../dates.js';
import { POOR, ratingOn, readDays } from '../diary/days.js';
import { flagOn } from '../diary/flags.js';
import { figuresFor } from '../patterns/figures.js';
import { busiestPartOfDay } from '../patterns/timeOfDay.js';
import { counted } from '../words.js';

export const DIARY_DAYS = 30;

const LEAST_DAYS = 3;
const LEAST_TIMED_FLASHES = 10;
const MANY_LOW_DAYS = 10;
// How much more often something must come with her rough nights than with her others to be worth a mention.
const LEAST_GAP = 0.3;

const LATELY = `In the last ${DIARY_DAYS} days`;

const flashes = (count) => counted(count, 'hot flash', 'hot flashes');

const sentencesOf = (findings) =>
	findings
		.filter(({ caution }) => !caution)
		.slice(0, 2)
		.map(
			({ sentence, strength }) => `${sentence}.${strength === 'early' ? ' That is only an early sign.' : ''}`,
		);

function flashCount({ figures: { episodes, symptoms } }) {
	const { total, days } = episodes.hot_flash;
	const ticked = symptoms.find(({ loggedAlsoAs }) => loggedAlsoAs === 'hot_flash');
	if (ticked?.days > days && ticked.lacksNoes)
		return [`${LATELY} you had hot flashes on ${counted(ticked.days, 'day')}.`];
	if (ticked?.days > days)
		return [
			`${LATELY} you had hot flashes on ${ticked.days} of the ${counted(ticked.knownDays, 'day')} that you recorded.`,
		];
	return total > 0 ? [`${LATELY} you logged ${flashes(total)}, on ${counted(days, 'day')}.`] : [];
}

function flashTimes({ days, findings, timeZone }) {
	const busiest = busiestPartOfDay(days, timeZone);
	const timed = days
		.flatMap(({ episodes }) => episodes)
		.filter(({ type, timeUnknown }) => type === 'hot_flash' && !timeUnknown);
	const when = busiest
		? `${LATELY} your hot flashes came most often ${busiest.part}: ${busiest.count} of the ${busiest.total} that you logged.`
		: timed.length >= LEAST_TIMED_FLASHES &&
			`${LATELY} you logged ${flashes(timed.length)}, and no one time of day stood out.`;
	const links = findings.filter(({ bId }) => bId === 'hot_flash' || bId === 'hot-flashes');
	return [when, ...sentencesOf(links)].filter(Boolean);
}

function mood({ figures: { lowMood, episodes } }) {
	const { total } = episodes.anxiety;
	return [
		lowMood.knownDays >= LEAST_DAYS &&
			`${LATELY} your mood was low on ${lowMood.days || 'none'} of the ${lowMood.knownDays} days that you recorded.`,
		total > 0 && `You have lately logged ${counted(total, 'wave of anxiety', 'waves of anxiety')}.`,
		lowMood.days >= MANY_LOW_DAYS &&
			lowMood.days * 2 > lowMood.knownDays &&
			'That is a lot of low days to get through. Please tell a doctor, and do not wait for this course to help.',
	].filter(Boolean);
}

const eveningBefore = (flag) => (night, eve) => (eve?.checkIn ? flagOn(eve.checkIn, flag) : null);

const WITH_A_NIGHT = [
	{
		id: 'night-sweats',
		words: 'Night sweats came with',
		read: (night) => ratingOn(night, { id: 'night-sweats' }),
	},
	{ id: 'alcohol', words: 'Alcohol came before', read: eveningBefore('alcohol') },
	{ id: 'lateEvening', words: 'A late evening came before', read: eveningBefore('lateEvening') },
];

function tally(days, { words, read }) {
	const nights = days
		.map((night, index) => ({
			quality: night.checkIn?.sleepQuality,
			answer: read(night, days[index - 1]) ?? null,
		}))
		.filter(({ quality, answer }) => quality && answer !== null);
	const [rough, other] = [true, false].map((isRough) => {
		const these = nights.filter(({ quality }) => quality <= POOR === isRough);
		return { count: these.filter(({ answer }) => answer).length, total: these.length };
	});
	const standsOut =
		rough.count >= LEAST_DAYS &&
		other.total >= LEAST_DAYS &&
		rough.count / rough.total - other.count / other.total >= LEAST_GAP;
	return (
		standsOut &&
		`${words} ${rough.count} of ${rough.total} rough nights, and ${other.count || 'none'} of ${other.total} others.`
	);
}

function roughNights({ days, findings, figures: { roughNight } }) {
	if (roughNight.knownDays < LEAST_DAYS) return [];
	const others = findings.filter(
		({ aId, bId }) => bId === 'roughNight' && !WITH_A_NIGHT.some(({ id }) => id === aId),
	);
	const links = [...WITH_A_NIGHT.map((thing) => tally(days, thing)).filter(Boolean), ...sentencesOf(others)];
	return [
		`${LATELY}, ${roughNight.days || 'none'} of the ${roughNight.knownDays} nights that you recorded ${roughNight.days === 1 ? 'was' : 'were'} rough.`,
		...links,
		...(links.length > 0 ? ['Things can go together without one causing the other.'] : []),
	];
}

function wakings({ figures: { timesWoken } }) {
	if (timesWoken.knownDays < LEAST_DAYS || timesWoken.mean < 0.5) return [];
	const times = Math.round(timesWoken.mean);
	return [
		`On the ${timesWoken.knownDays} nights that you recorded lately, you woke about ${['once', 'twice'][times - 1] ?? `${times} times`} a night.`,
	];
}

function afterRoughNights({ days }) {
	const moods = days
		.filter(({ checkIn }) => checkIn?.mood && checkIn.sleepQuality && checkIn.sleepQuality <= POOR)
		.map(({ checkIn }) => checkIn.mood);
	if (moods.length < LEAST_DAYS) return [];
	const allRight = moods.filter((rating) => rating > POOR).length;
	return allRight * 3 >= moods.length
		? [
				`After ${moods.length} rough nights lately, your mood was okay or better on ${allRight} of the days. A bad night did not always mean a low day.`,
			]
		: [
				`After ${moods.length} rough nights lately, your mood was low on ${moods.length - allRight} of the days. These days are hard for you, which is worth telling a doctor.`,
			];
}

export const DIARY_NOTES = { flashCount, flashTimes, mood, roughNights, wakings, afterRoughNights };

/** One of `DIARY_NOTES`, from `DIARY_DAYS` of her diary and the `findings` of her tier. */
export function diaryNote(name, diary, { findings, timeZone }) {
	const range = rangeEnding(diary.today, DIARY_DAYS);
	return DIARY_NOTES[name]({
		days: readDays(diary, range),
		figures: figuresFor(diary, range),
		findings,
		timeZone,
	});
}
