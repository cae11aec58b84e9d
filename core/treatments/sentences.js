import { ratesInWords } from '../patterns/episodeWords.js';
import { daysInWords, shareInWords, toHalfHours } from '../patterns/periodInWords.js';
import { spokenName } from '../patterns/phrases.js';
import { counted } from '../words.js';

function sidesOf(before, after) {
	const since = shareInWords(after);
	if (after.kind === 'symptom')
		return [`You logged ${spokenName(after.name)} on ${daysInWords(before)}`, since];
	if (after.symptomName)
		return [`You rated ${spokenName(after.symptomName)} moderate or severe on ${daysInWords(before)}`, since];
	if (after.id === 'roughNight') return [`Sleep was rough on ${daysInWords(before, 'night')}`, since];
	if (after.id === 'lowMood') return [`Your mood was low on ${daysInWords(before)}`, since];
	if (after.kind === 'hours') {
		const slept = counted(toHalfHours(before.mean), 'hour');
		return [`You slept about ${slept} a night`, `about ${toHalfHours(after.mean)}`];
	}
	const [rate, later] = ratesInWords(before, after);
	return [`You logged ${rate}`, later];
}

/** "You logged about 6 hot flashes a day before, and about 2 since." `when` is the last word or two. */
export function beforeAndAfterInWords({ before, after }, when) {
	const [earlier, later] = sidesOf(before, after);
	return `${earlier} before, and ${later} ${when}.`;
}
