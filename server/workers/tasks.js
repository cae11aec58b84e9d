// Work whose cost depends on what is in her diary. Each task takes one value, and both it and the result are copied.
import { nightlyOutlook } from '@evenkeel/core/patterns/findings';
import { reportContent } from '@evenkeel/core/reports/content';

export const report = ({ diary, days, wishes }) => reportContent(diary, days, wishes);

export const outlook = ({ diary, hasPlus }) => nightlyOutlook(diary, hasPlus);
