import { dayNumber } from '../dates.js';

/**
 * A range's live records, by day: `{ checkIn, episodes }` at each day's distance from `from`.
 * Input may be unsorted and hold tombstones. An episode without a `date` falls on the date written in `at`.
 */
export function diaryDays({ checkIns = [], episodes = [] }, { from, to }) {
	const first = dayNumber(from);
	const days = [];
	for (let day = dayNumber(to); day >= first; day--) days.push({ checkIn: null, episodes: [] });

	checkIns.forEach((checkIn) => {
		const { date } = checkIn;
		if (!(date >= from && date <= to) || checkIn.deleted) return;
		const day = days[dayNumber(date) - first];
		if (!(day.checkIn?.updatedAt > checkIn.updatedAt)) day.checkIn = checkIn;
	});
	for (let index = 0; index < episodes.length; index++) {
		const episode = episodes[index];
		const date = episode.date ?? episode.at?.slice(0, 10);
		if (date >= from && date <= to && !episode.deleted) days[dayNumber(date) - first].episodes.push(episode);
	}
	return days;
}
