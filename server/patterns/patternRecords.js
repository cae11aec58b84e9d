import { rangeEnding } from '@evenkeel/core/dates';
import { withEarlierTaps } from '@evenkeel/core/diary/days';
import { RECORD_DAYS } from '@evenkeel/core/patterns/headsUp';
import { listRecords } from '../db/records.js';
import { runInWorker } from '../workers/runInWorker.js';

const FORECAST_ID = 'latest';
const TIMEOUT_MS = 30_000;

/** The entries for `writeRecords` that replace her stored patterns and forecast with today's, for her tier. */
export async function patternRecords(db, user, { today, now }) {
	const hasPlus = user.tier === 'plus';
	const range = rangeEnding(today, RECORD_DAYS);
	const hers = (entity, within) => listRecords(db, user.id, entity, within);
	const diary = {
		today,
		checkIns: await hers('checkIns', range),
		episodes: await hers('episodes', withEarlierTaps(range)),
		symptomDefs: await hers('symptomDefs'),
		triggerDefs: await hers('triggerDefs'),
	};
	const { patterns, headsUp } = await runInWorker(
		'outlook',
		{ diary, hasPlus },
		AbortSignal.timeout(TIMEOUT_MS),
	);
	const ended = (await hers('patterns')).filter(({ id }) => !patterns.some((pattern) => pattern.id === id));
	if (diary.checkIns.length === 0 && ended.length === 0) return [];

	const updatedAt = new Date(now).toISOString();
	const forecast = headsUp ?? {
		date: today,
		level: 'none',
		reasonPatternId: null,
		text: '',
	};
	const entry = (entity, record) => ({ entity, record: { deleted: false, ...record, updatedAt } });
	return [
		...patterns.map((pattern) => entry('patterns', { ...pattern, computedAt: updatedAt })),
		...ended.map(({ id }) => entry('patterns', { id, deleted: true })),
		entry('forecasts', { id: FORECAST_ID, ...forecast }),
	];
}
