// A subject is something that she can follow over time: a symptom, a side of her sleep, her mood or a type of episode.
import { severityOn } from '../diary/days.js';
import { measureInWords } from '../treatments/sentences.js';
import { counted } from '../words.js';

/** `figure` names the measure of `figuresFor` that a sentence gives, where that is not the subject itself. */
export const FIXED_SUBJECTS = [
	{ id: 'sleepQuality', kind: 'rating', name: 'Sleep', figure: 'roughNight' },
	{ id: 'mood', kind: 'rating', name: 'Mood', figure: 'lowMood' },
	{ id: 'sleepHours', kind: 'hours', name: 'Hours asleep' },
	{ id: 'timesWoken', kind: 'wakings', name: 'Times woken' },
	{ id: 'hot_flash', kind: 'episodes', name: 'Hot flash episodes' },
	{ id: 'anxiety', kind: 'episodes', name: 'Waves of anxiety' },
];

export const symptomSubject = ({ id, name }) => ({ id, kind: 'symptom', name });

/** A subject's value on one of `readDays`' days, or null when it was not recorded. */
export function valueOn(day, subject) {
	if (subject.kind === 'symptom') return severityOn(day, subject);
	return (subject.kind === 'episodes' ? day.counts : day.checkIn)?.[subject.id] ?? null;
}

/** A subject's measure among the results of `figuresFor`, or null when it was never recorded. */
function measureOf(figures, { id, kind, figure = id }) {
	const measure =
		kind === 'symptom'
			? figures.symptoms.find((symptom) => symptom.id === id)
			: (kind === 'episodes' ? figures.episodes : figures)[figure];
	return measure?.knownDays > 0 ? measure : null;
}

/** "You logged brain fog on 12 of 28 days.", or null. */
export function subjectInWords(figures, subject) {
	const measure = measureOf(figures, subject);
	return measure && measureInWords(measure);
}

/** "4 days this week" of a symptom, or "2 rough nights". It is null with nothing to count. */
export function weekInBrief(figures, subject) {
	const days = measureOf(figures, subject)?.days;
	if (!days) return null;
	return `${counted(days, { sleepQuality: 'rough night', mood: 'low day' }[subject.id] ?? 'day')} this week`;
}
