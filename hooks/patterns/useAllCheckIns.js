import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useAccount } from '@/hooks/account/useAccount';

/**
 * `select` applied to every check-in on the phone, or undefined until they are read. They are read from disk,
 * again after each edit or sync, and only while `isNeeded(result)`. `select` must keep its identity.
 */
export function useAllCheckIns(select, isNeeded) {
	const { diary } = useAccount();
	const version = useStore(diary.state, ({ editCount, since }) => `${editCount} ${since}`);
	const [{ result, error }, setRead] = useState({});
	const shouldRead = isNeeded(result);

	useEffect(() => {
		if (!shouldRead) return undefined;
		let isLatest = true;
		diary.read('checkIns').then(
			(checkIns) => isLatest && setRead({ result: select(checkIns) }),
			(failure) => isLatest && setRead({ error: failure }),
		);
		return () => {
			isLatest = false;
		};
	}, [diary, select, shouldRead, version]);

	if (error) throw error;
	return result;
}
