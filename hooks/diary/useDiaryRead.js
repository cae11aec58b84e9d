import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useAccount } from '@/hooks/account/useAccount';

/**
 * What `read(diary)` finds on disk, or undefined until then. It runs again after each edit or sync,
 * and only while `isNeeded(result)`. `read` must keep its identity.
 */
export function useDiaryRead(read, isNeeded) {
	const { diary } = useAccount();
	const version = useStore(diary.state, ({ editCount, since }) => `${editCount} ${since}`);
	const [{ result, error }, setRead] = useState({});
	const shouldRead = isNeeded(result);

	useEffect(() => {
		if (!shouldRead) return undefined;
		let isLatest = true;
		read(diary).then(
			(found) => isLatest && setRead({ result: found }),
			(failure) => isLatest && setRead({ error: failure }),
		);
		return () => {
			isLatest = false;
		};
	}, [diary, read, shouldRead, version]);

	if (error) throw error;
	return result;
}
