import { useAccount } from '@/hooks/account/useAccount';
import { useLocalValue } from '@/hooks/diary/useLocalValue';
import { showFailure } from '@/lib/toast';

const CONSENT = 'wordingConsent';

/** Whether her questions may go on to the operator's wording server. She is asked once the server says it has one. */
export function useWordingConsent() {
	const { local } = useAccount().diary;
	const consent = useLocalValue(CONSENT);
	const keep = (value) => local.set(CONSENT, value).catch(showFailure);
	return {
		isOffered: Boolean(consent),
		isUndecided: consent === 'undecided',
		isAllowed: consent === 'allowed',
		decide: (isAllowed) => keep(isAllowed ? 'allowed' : 'refused'),
		noteOffer: (isOffered) => isOffered && consent === null && keep('undecided'),
	};
}
