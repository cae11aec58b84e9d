import { FLAGS } from '@evenkeel/core/diary/vocabulary';
import { useUser } from '@/hooks/diary/useUser';

const WITH_PERIODS = { flag: FLAGS.period, title: 'Periods and cycles', none: 'No periods logged' };
const WITHOUT_PERIODS = { flag: 'Bleeding or spotting', title: 'Bleeding', none: 'No bleeding logged' };

/** Once her periods have ended, the screens stop asking about them. */
export const useBleedingWords = () => (useUser().hasPeriods === false ? WITHOUT_PERIODS : WITH_PERIODS);
