import { rangeEnding } from '../dates.js';
import { figuresFor } from '../patterns/figures.js';
import { findPatterns } from '../patterns/findPatterns.js';
import { SUMMARY } from '../schemas/chat.js';

const average = ({ mean }) => (mean === null ? null : Math.round(mean * 10) / 10);

const share = ({ days, knownDays, lacksNoes }) => ({ days, knownDays, ...(lacksNoes && { lacksNoes }) });

/** A range's figures from `figuresFor`, rounded and named as a summary has them. */
export const summaryOf = (figures) => ({
	checkInCount: figures.checkInCount,
	sleepQuality: average(figures.sleepQuality),
	sleepHours: average(figures.sleepHours),
	roughNights: share(figures.roughNight),
	mood: average(figures.mood),
	lowMood: share(figures.lowMood),
	hotFlashCount: figures.episodes.hot_flash.total,
	anxietyCount: figures.episodes.anxiety.total,
	symptoms: figures.symptoms.map((symptom) => ({ name: symptom.name, ...share(symptom) })),
});

/** All that "use my history" shares: 30 days of averages and her top patterns. It holds no note and no date. */
export function historySummary(diary, { isPlus }) {
	const summary = summaryOf(figuresFor(diary, rangeEnding(diary.today, SUMMARY.days)));
	return {
		...summary,
		symptoms: summary.symptoms.filter(({ days }) => days > 0).slice(0, SUMMARY.symptoms),
		patterns: findPatterns(diary, isPlus ? SUMMARY.days : 7)
			.slice(0, SUMMARY.patterns)
			.map(({ sentence, support, total, strength }) => ({ sentence, support, total, strength })),
	};
}
