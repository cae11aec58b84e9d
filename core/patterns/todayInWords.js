import { rangeEnding } from '../dates.js';
import { GOOD, MODERATE, POOR, readDays, symptomsOn } from '../diary/days.js';
import { listed } from '../words.js';
import { occasionOf } from './phrases.js';

const DAY_NAMES = ['Your last logged day', 'The day before yesterday', 'Yesterday', 'Today'];
const WHEN = ['three days ago', 'two days ago', 'yesterday', 'today'];
export const RECENT_DAYS = DAY_NAMES.length;
const MOST_NAMED = 2;

const isPoor = (rating) => rating > 0 && rating <= POOR;

/** Her recent check-ins, newest first, each with its `symptoms` and the things that made it `hard`. */
function recentDays(diary) {
	return readDays(diary, rangeEnding(diary.today, RECENT_DAYS))
		.flatMap((reading, day) => {
			const { checkIn, episodes } = reading;
			if (!checkIn) return [];
			const symptoms = symptomsOn(reading, diary.symptomDefs);
			const hard = [
				checkIn.period && { id: 'period' },
				isPoor(checkIn.sleepQuality) && { id: 'roughNight' },
				isPoor(checkIn.mood) && { id: 'lowMood' },
				...symptoms.filter(({ severity }) => severity >= MODERATE),
			].filter(Boolean);
			return { checkIn, day, name: DAY_NAMES[day], hasEpisodes: episodes.length > 0, symptoms, hard };
		})
		.reverse();
}

function goodThings({ checkIn: { sleepQuality, mood, tracked }, symptoms }) {
	return [
		sleepQuality >= GOOD && 'sound sleep',
		mood >= GOOD && 'a bright mood',
		symptoms.length > 0 ? 'only mild symptoms' : tracked?.length !== 0 && 'no symptoms',
	].filter(Boolean);
}

const isGood = ({ checkIn, hard }) => hard.length === 0 && checkIn.mood >= GOOD;

function hardDayInWords({ checkIn, day, name, hard }) {
	const isToday = name === 'Today';
	const inTheDay = hard.filter(({ id }) => id !== 'roughNight').map(occasionOf);
	const hadRoughNight = inTheDay.length < hard.length;
	const despite = checkIn.mood >= GOOD ? `, but your mood ${isToday ? 'is' : 'was'} good` : '';
	if (inTheDay.length === 0) return `${isToday ? 'You had' : `${name} began with`} a rough night${despite}.`;
	if (hard.length === 1 && checkIn.period) return `You logged bleeding ${WHEN[day]}.`;

	const named =
		inTheDay.length > MOST_NAMED + 1 ? [...inTheDay.slice(0, MOST_NAMED), 'other symptoms'] : inTheDay;
	const night = hadRoughNight ? ' after a rough night' : '';
	return `${name} ${isToday ? 'has brought' : 'brought'} ${listed(named)}${night}${despite}.`;
}

function latestInWords(day) {
	const { name, hard, hasEpisodes } = day;
	if (hard.length > 0) return hardDayInWords(day);
	const plain = hasEpisodes ? 'a manageable day' : 'a quiet day';
	const things = goodThings(day).slice(0, MOST_NAMED);
	const details = things.length > 0 ? `, with ${listed(things)}` : '';
	return `${name} ${name === 'Today' ? 'looks like' : 'was'} ${isGood(day) ? 'a good day' : plain}${details}.`;
}

function trendInWords(days) {
	const [latest, previous] = days;
	if (!previous) return null;
	const lastThree = days.length >= 3 ? days.slice(0, 3) : null;
	if (lastThree?.every(isGood)) return 'You have had a run of good days.';
	const eased = previous.hard.length - latest.hard.length;
	const dayBefore = latest.name === 'Today' ? 'yesterday' : 'the day before';
	const then = latest.day - previous.day === 1 ? dayBefore : 'the check-in before';
	if (eased >= 2 || (eased === 1 && latest.hard.length === 0)) return `That is easier than ${then}.`;
	if (lastThree?.every(({ hard }) => hard.length >= 2)) return 'It has been a hard few days, so go gently.';
	if (lastThree?.every(({ checkIn }) => checkIn.sleepQuality >= GOOD)) return 'You have been sleeping well.';
	if (lastThree?.every(({ hard }) => hard.length === 0)) return 'The last few days have been steady.';
	return eased <= -2 ? `That is harder than ${then}, so go gently.` : null;
}

/** One or two sentences on her last few days, or null when she has not checked in on any of them. */
export function todayInWords(diary) {
	const days = recentDays(diary);
	return days.length > 0 ? [latestInWords(days[0]), trendInWords(days)].filter(Boolean).join(' ') : null;
}
