import { useEffect, useState } from 'react';
import { useAccount } from '@/hooks/account/useAccount';
import { useLocalValue } from '@/hooks/diary/useLocalValue';
import { showFailure } from '@/lib/toast';

const UNSENT_QUESTION = 'unsentQuestion';

const joined = (...texts) => texts.filter(Boolean).join('\n');

/** The question that she is writing. It is kept on this phone with any that is `onItsWay`, so closing the app loses neither. */
export function useQuestionDraft(onItsWay) {
	const { local } = useAccount().diary;
	const kept = useLocalValue(UNSENT_QUESTION) ?? '';
	const [typed, setTyped] = useState(null);

	useEffect(() => {
		if (typed !== null) local.set(UNSENT_QUESTION, joined(onItsWay, typed) || null).catch(showFailure);
	}, [local, onItsWay, typed]);

	return {
		draft: typed ?? kept,
		setDraft: setTyped,
		putBack: (message) => setTyped((latest) => joined(message, latest ?? kept)),
	};
}
