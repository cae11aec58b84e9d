import { useEpisodesOn } from '@/hooks/diary/useDay';
import { ratingOn, readDays, symptomsOn } from '@evenkeel/core/diary/days';
import { flagOn } from '@evenkeel/core/diary/flags';
import { usualFirst } from '@evenkeel/core/diary/symptoms';
import { useFlags } from '@/hooks/diary/useFlags';
import { useSymptomDefs } from '@/hooks/diary/useSymptomDefs';
import { useTrials } from '@/hooks/trials/useTrials';

/**
 * What a day's check-in asks. `offered` is her symptoms, the usual ones first. Before them come those whose episodes
 * she logged, with the `tapped` count and severity. `unlisted` are episodes whose symptom is not hers to rate.
 */
export function useCheckInQuestions({ date, saved, recent }) {
	const episodes = useEpisodesOn(date);
	const symptomDefs = useSymptomDefs();
	const allFlags = useFlags();
	const trials = useTrials(date) ?? [];

	const [day] = readDays({ episodes, symptomDefs }, { from: date, to: date });
	const tapped = symptomsOn(day, symptomDefs);
	const offered = usualFirst(symptomDefs, recent)
		.map((symptom) => ({ ...symptom, tapped: tapped.find(({ id }) => id === symptom.id) }))
		.filter((symptom) => symptom.active || symptom.tapped || ratingOn({ checkIn: saved }, symptom) > 0)
		.sort((a, b) => Boolean(b.tapped) - Boolean(a.tapped));

	const isOnTrial = (id) =>
		trials.some((trial) => trial.record.flagId === id && trial.day >= 1 && !trial.isOver);
	return {
		offered,
		unlisted: tapped.filter(({ id }) => !symptomDefs.some((symptom) => symptom.id === id)),
		flags: allFlags.map((flag) => ({
			...flag,
			isOffered: flag.active || flag.id === 'period' || flagOn(saved, flag.id) === true || isOnTrial(flag.id),
		})),
	};
}
