import { havePeriodsEnded } from '@evenkeel/core/bleeding/datedFacts';
import { FLAGS } from '@evenkeel/core/diary/vocabulary';
import { useUser } from '@/hooks/diary/useUser';

const WITH_PERIODS = { flag: FLAGS.period, title: 'Periods and cycles', none: 'No periods logged' };

const WITHOUT_PERIODS = { flag: 'Bleeding or spotting', title: 'Bleeding', none: 'No bleeding logged' };

/** Once her periods have ended, a bleed is not called one. */
export const useBleedingWords = () => (havePeriodsEnded(useUser()) ? WITHOUT_PERIODS : WITH_PERIODS);
