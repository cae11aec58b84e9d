import { nameOfBleed } from '@evenkeel/core/bleeding/bleeds';
import { daysBetween } from '@evenkeel/core/dates';
import { timeAgo } from '@evenkeel/core/words';

/** "Your last period began" as `lead`, and "13 days ago" as `when`. */
export const lastBegan = (bleed, today) => ({
	lead: `Your last ${nameOfBleed(bleed).toLowerCase()} began`,
	when: timeAgo(daysBetween(bleed.firstDay, today)),
});
