import { useState } from 'react';
import { useAccount } from '@/hooks/account/useAccount';
import { useLocalValue } from '@/hooks/diary/useLocalValue';
import { showFailure } from '@/lib/toast';

const NAME = 'printedIdentity';

/** The `name` and `born` that she typed for printing, and how to change them. They never leave this phone. */
export function usePrintedIdentity() {
	const { diary } = useAccount();
	const stored = useLocalValue(NAME);
	const [typed, setTyped] = useState(null);

	function change(identity) {
		setTyped(identity);
		diary.local.set(NAME, identity).catch(showFailure);
	}
	return [typed ?? stored ?? {}, change];
}
