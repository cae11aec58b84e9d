import { rangeEnding } from '@evenkeel/core/dates';
import { headsUpFor, patternsForTier } from '@evenkeel/core/patterns/headsUp';
import { windowsFor } from '@evenkeel/core/patterns/rules';
import { listRecords, writeRecords } from '../db/records.js';

const FORECAST_ID = 'latest';

/** Replaces her stored patterns and forecast with today's, for her tier. Call it inside `withLockedUser`. */
export async function storePatterns(trx, user, { today, now }) {
	const hasPlus = user.tier === 'plus';
	const range = rangeEnding(today, windowsFor(hasPlus).at(-1));
	const hers = (entity, within) => listRecords(trx, user.id, entity, within);
	const diary = {
		today,
		checkIns: await hers('checkIns', range),
		episodes: await hers('episodes', range),
		symptomDefs: await hers('symptomDefs'),
	};
	const patterns = patternsForTier(diary, hasPlus);
	const ended = (await hers('patterns')).filter(({ id }) => !patterns.some((pattern) => pattern.id === id));
	if (diary.checkIns.length === 0 && ended.length === 0) return;

	const updatedAt = new Date(now).toISOString();
	const forecast = headsUpFor(diary, patterns) ?? {
		date: today,
		level: 'none',
		reasonPatternId: null,
		text: '',
	};
	const entry = (entity, record) => ({ entity, record: { deleted: false, ...record, updatedAt } });
	const entries = [
		...patterns.map((pattern) => entry('patterns', { ...pattern, computedAt: updatedAt })),
		...ended.map(({ id }) => entry('patterns', { id, deleted: true })),
		entry('forecasts', { id: FORECAST_ID, ...forecast }),
	];
	await writeRecords(trx, user.id, entries, now);
}
