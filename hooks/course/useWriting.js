import { useCallback, useEffect, useState } from 'react';
import { onLeavingApp } from '@/device/lifecycle';
import { useAccount } from '@/hooks/account/useAccount';
import { showFailure } from '@/lib/toast';
import { openAnswer } from '@/services/course/openAnswer';

const PAUSE_MS = 4000;

/** A box that saves itself: when she pauses, leaves it, turns the page or leaves the app. */
export function useWriting(id, { stored, keptDraft }) {
	const { diary } = useAccount();
	const [answer] = useState(() => openAnswer(diary, id, keptDraft));
	const [typed, setTyped] = useState(keptDraft?.text ?? null);
	const text = typed ?? stored;

	const save = useCallback(() => {
		answer.save().then((saved) => setTyped((latest) => (latest === saved ? null : latest)), showFailure);
	}, [answer]);

	useEffect(() => {
		if (typed === null) return undefined;
		const timer = setTimeout(save, PAUSE_MS);
		return () => clearTimeout(timer);
	}, [typed, save]);
	useEffect(() => onLeavingApp(save), [save]);
	useEffect(() => {
		// The launch may be saving a kept draft too. Saved here first, it is not taken for another device's words.
		save();
		return save;
	}, [save]);

	function change(next) {
		setTyped(next);
		answer.type(next, text).catch(showFailure);
	}

	return { text, change, save };
}
