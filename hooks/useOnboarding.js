import { periodsAnswer } from '@evenkeel/core/bleeding/datedFacts';
import { DEFAULT_SYMPTOMS, symptomChoices } from '@evenkeel/core/diary/symptoms';
import { useMutation } from '@tanstack/react-query';
import { useForm, useWatch } from 'react-hook-form';
import { useAccount } from '@/hooks/account/useAccount';
import { useSymptomDefs } from '@/hooks/diary/useSymptomDefs';
import { useTimeZone } from '@/hooks/useClock';

const isSuggested = ({ id }) => DEFAULT_SYMPTOMS.some((symptom) => symptom.id === id && symptom.suggested);

/** Symptoms that she already has keep their state. Otherwise the common ones start switched on. */
function startingSymptoms(symptomDefs) {
	const choices = symptomChoices(symptomDefs);
	return symptomDefs.length > 0
		? choices
		: choices.map((symptom) => ({ ...symptom, active: isSuggested(symptom) }));
}

export function useOnboarding() {
	const { diary } = useAccount();
	const symptomDefs = useSymptomDefs();
	const timezone = useTimeZone();
	const form = useForm({
		defaultValues: { stage: null, hasPeriods: null, lastPeriodDate: null, symptomChanges: [] },
	});
	const [stage, hasPeriods, symptomChanges] = useWatch({
		control: form.control,
		name: ['stage', 'hasPeriods', 'symptomChanges'],
	});

	const latestById = new Map(
		[...startingSymptoms(symptomDefs), ...symptomChanges].map((symptom) => [symptom.id, symptom]),
	);
	const symptoms = [...latestById.values()];

	const finishing = useMutation({
		async mutationFn({ symptomChanges: changes, ...profile }) {
			const toSave = symptoms.filter(
				(symptom) => changes.some(({ id }) => id === symptom.id) || (symptom.active && !symptom.updatedAt),
			);
			await diary.save('symptomDefs', toSave);
			await diary.updateProfile({ ...profile, hasPeriods: periodsAnswer(profile), timezone });
		},
	});

	return {
		form,
		symptoms,
		hasAnsweredStage: stage !== null && periodsAnswer({ stage, hasPeriods }) !== null,
		changeSymptom: (symptom) => form.setValue('symptomChanges', [...symptomChanges, symptom]),
		finish: form.handleSubmit((values) => finishing.mutate(values)),
		isFinishing: finishing.isPending,
		error: finishing.error,
	};
}
