// Work whose cost depends on what is in her diary. Each task takes one value, and both it and the result are copied.
import { headsUpFor, patternsForTier } from '@evenkeel/core/patterns/headsUp';
import { reportContent } from '@evenkeel/core/reports/content';

export const report = ({ diary, days }) => reportContent(diary, days);

export function outlook({ diary, hasPlus }) {
	const patterns = patternsForTier(diary, hasPlus);
	return { patterns, headsUp: headsUpFor(diary, patterns) };
}
