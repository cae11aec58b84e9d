import { periodsAnswer } from '@evenkeel/core/bleeding/datedFacts';
import {
	DEFAULT_SYMPTOMS,
	symptomChoices,
	symptomNamed,
	symptomRefusal,
} from '@evenkeel/core/diary/symptoms';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { ONBOARDING_DRAFT } from '@/constants/drafts';
import { useAccount } from '@/hooks/account/useAccount';
import { useSymptomDefs } from '@/hooks/diary/useSymptomDefs';
import { QUESTIONS_OFFER } from '@/hooks/onboarding/useWelcomeCards';
import { useTimeZone } from '@/hooks/useClock';
import { switchEntries } from '@/services/lists/switchEntries';

const UNANSWERED = { stage: null, hasPeriods: null, lastPeriodDate: null, symptomChanges: [] };

const isSuggested = ({ id }) => DEFAULT_SYMPTOMS.some((symptom) => symptom.id === id && symptom.suggested);

/** Symptoms that she already has keep their state. Otherwise the common ones start switched on. */
function startingSymptoms(symptomDefs) {
	const choices = symptomChoices(symptomDefs);
	return symptomDefs.length > 0
		? choices
		: choices.map((symptom) => ({ ...symptom, active: isSuggested(symptom) }));
}

/** Onboarding's form. It starts from a `draft`, and keeps one with her `step`, so that a restart loses nothing. */
export function useOnboarding(draft, step) {
	const { diary } = useAccount();
	const symptomDefs = useSymptomDefs();
	const timezone = useTimeZone();
	const form = useForm({ defaultValues: draft?.values ?? UNANSWERED });
	const answers = useWatch({ control: form.control });
	const { stage, symptomChanges } = answers;

	useEffect(() => {
		if (answers.stage) diary.local.set(ONBOARDING_DRAFT, { values: answers, step }).catch(() => {});
	}, [diary, answers, step]);

	const latestById = new Map(
		[...startingSymptoms(symptomDefs), ...symptomChanges].map((symptom) => [symptom.id, symptom]),
	);
	const choices = [...latestById.values()];

	const finishing = useMutation({
		async mutationFn({ symptomChanges: changes, ...profile }) {
			const toSave = choices.filter(
				(symptom) => changes.some(({ id }) => id === symptom.id) || (symptom.active && !symptom.updatedAt),
			);
			await switchEntries(diary, 'symptomDefs', toSave);
			await diary.local.set(QUESTIONS_OFFER, true);
			await diary.updateProfile({ ...profile, hasPeriods: periodsAnswer(profile), timezone });
			await diary.local.set(ONBOARDING_DRAFT, null);
		},
	});

	return {
		form,
		symptomList: {
			entity: 'symptomDefs',
			choices,
			named: (name) => symptomNamed(name, choices),
			refusalOf: (name) => symptomRefusal(name, choices),
			onChange: (symptom) => form.setValue('symptomChanges', [...symptomChanges, symptom]),
		},
		hasAnsweredStage: stage !== null && periodsAnswer(answers) !== null,
		finish: () => finishing.mutate(form.getValues()),
		isFinishing: finishing.isPending,
		error: finishing.error,
	};
}
