import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useAccount } from '@/hooks/account/useAccount';

/** A value that `diary.local.set` keeps on this phone: null when there is none, and undefined while it loads. */
export function useLocalValue(name) {
	const { diary } = useAccount();
	const value = useStore(diary.state, ({ localValues }) => localValues[name]);
	useEffect(() => {
		if (value === undefined) diary.local.load(name);
	}, [diary, name, value]);
	return value;
}
