import { builtInFlagNamed, triggerChoices, triggerNamed, triggerRefusal } from '@evenkeel/core/diary/flags';
import { byOrder, symptomChoices, symptomNamed, symptomRefusal } from '@evenkeel/core/diary/symptoms';
import { useAccount } from '@/hooks/account/useAccount';
import { useRecords } from '@/hooks/diary/useRecords';
import { useSymptomDefs } from '@/hooks/diary/useSymptomDefs';
import { useUser } from '@/hooks/diary/useUser';
import { showFailure } from '@/lib/toast';
import { switchEntries, switchTrigger } from '@/services/lists/switchEntries';

/**
 * Her symptoms as a list to edit. `hers` are the stored ones, and `choices` adds those that she could switch on.
 * `named(name)` is the entry for a name, and `refusalOf(name)` says why she cannot have it.
 */
export function useSymptomList() {
	const { diary } = useAccount();
	const hers = useSymptomDefs();
	return {
		entity: 'symptomDefs',
		hers,
		choices: symptomChoices(hers),
		named: (name) => symptomNamed(name, hers),
		refusalOf: (name) => symptomRefusal(name, hers),
		onChange: (symptom) => switchEntries(diary, 'symptomDefs', [symptom]).catch(showFailure),
	};
}

/** Her triggers, in the same form. */
export function useTriggerList() {
	const { diary } = useAccount();
	const user = useUser();
	const hers = [...useRecords('triggerDefs')].sort(byOrder);
	return {
		entity: 'triggerDefs',
		hers,
		choices: triggerChoices({ triggerDefs: hers, user }),
		named: (name) =>
			builtInFlagNamed(name) ? { id: builtInFlagNamed(name), name } : triggerNamed(name, hers),
		refusalOf: (name) => (builtInFlagNamed(name) ? null : triggerRefusal(name, hers)),
		onChange: (trigger) => switchTrigger(diary, trigger).catch(showFailure),
	};
}
