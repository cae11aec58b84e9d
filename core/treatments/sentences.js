import { DAYS_TO_COMPARE } from '../patterns/changes.js';
import { ratesInWords } from '../patterns/episodeWords.js';
import { daysInWords, shareInWords, toHalves } from '../patterns/periodInWords.js';
import { spokenName } from '../patterns/phrases.js';
import { counted, listed } from '../words.js';

const STILL_HARD = { share: 0.5, episodesADay: 4, mostNamed: 3 };

function sidesOf(before, after) {
	const since = shareInWords(after);
	if (after.kind === 'symptom')
		return [`You logged ${spokenName(after.name)} on ${daysInWords(before)}`, since];
	if (after.symptomName)
		return [`You rated ${spokenName(after.symptomName)} ${after.level} on ${daysInWords(before)}`, since];
	if (after.id === 'roughNight') return [`Sleep was rough on ${daysInWords(before, 'night')}`, since];
	if (after.id === 'lowMood') return [`Your mood was low on ${daysInWords(before)}`, since];
	if (after.kind === 'hours') {
		const slept = counted(toHalves(before.mean), 'hour');
		return [`You slept about ${slept} a night`, `about ${toHalves(after.mean)}`];
	}
	if (after.kind === 'wakings') {
		const woke = counted(toHalves(before.mean), 'time');
		return [`You woke about ${woke} a night`, `about ${toHalves(after.mean)}`];
	}
	const [rate, later] = ratesInWords(before, after);
	return [`You logged ${rate}`, later];
}

/** "You logged brain fog on 12 of 28 days." */
export const measureInWords = (measure) => `${sidesOf(measure, measure)[0]}.`;

/** "You logged about 6 hot flashes a day before, and about 2 since." `when` is the last word or two. */
export function beforeAndAfterInWords({ before, after }, when) {
	const [earlier, later] = sidesOf(before, after);
	return `${earlier} before, and ${later} ${when}.`;
}

/** "Still hard: brain fog on 20 of 28 days." It is null when nothing is, and leaves out what is `told` as newly harder. */
export function stillHardInWords({ symptoms, episodes, roughNight, lowMood }, told) {
	const reaches = (least) => (measure) =>
		measure.knownDays >= DAYS_TO_COMPARE &&
		measure.mean >= least &&
		!told.some(({ id, isEasier }) => id === measure.id && !isEasier);
	const frequent = Object.values(episodes).filter(({ mean }) => mean >= STILL_HARD.episodesADay);
	const shares = symptoms
		.filter(
			({ loggedAlsoAs, lacksNoes }) =>
				!lacksNoes &&
				!frequent.some(({ id, knownDays }) => id === loggedAlsoAs && knownDays >= DAYS_TO_COMPARE),
		)
		.map(({ strong }) => strong)
		.concat(roughNight, lowMood)
		.filter(reaches(STILL_HARD.share))
		.sort((a, b) => b.mean - a.mean)
		.map((share) =>
			share === roughNight
				? `sleep on ${daysInWords(share, 'night')}`
				: `${spokenName(share.symptomName ?? share.name)} on ${daysInWords(share)}`,
		);
	const rates = frequent.filter(reaches(STILL_HARD.episodesADay)).map((measure) => ratesInWords(measure)[0]);
	const named = [...rates, ...shares].slice(0, STILL_HARD.mostNamed);
	return named.length > 0 ? `Still hard: ${listed(named)}.` : null;
}
