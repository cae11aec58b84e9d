import { FLAGS } from '@evenkeel/core/diary/vocabulary';
import { useUser } from '@/hooks/diary/useUser';

const WITH_PERIODS = {
	flag: FLAGS.period,
	title: 'Periods and cycles',
	none: 'No periods logged',
	lastBegan: 'Your last period began',
	gap: (days) => `${days}-day cycle`,
};

const WITHOUT_PERIODS = {
	flag: 'Bleeding or spotting',
	title: 'Bleeding',
	none: 'No bleeding logged',
	lastBegan: 'Your last bleed began',
	gap: (days) => `After ${days} days`,
};

/** Once her periods have ended, a bleed is not called one. */
export const useBleedingWords = () => (useUser().hasPeriods === false ? WITHOUT_PERIODS : WITH_PERIODS);
