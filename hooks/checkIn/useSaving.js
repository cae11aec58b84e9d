import { useRef, useState } from 'react';

const SLOW_MS = 200;

/**
 * Runs a form's `write` once, however often she taps, and again only after a failure.
 * It `isSlow` only after a moment, because drawing a spinner takes longer than most saves do.
 */
export function useSaving(write, { onSaved, onFailure }) {
	const hasBegun = useRef(false);
	const [isSlow, setIsSlow] = useState(false);
	const [error, setError] = useState(null);

	function fail(failure) {
		hasBegun.current = false;
		setIsSlow(false);
		setError(failure);
		onFailure(failure);
	}

	function save() {
		if (hasBegun.current) return;
		hasBegun.current = true;
		if (error) setError(null);
		const timer = setTimeout(() => setIsSlow(true), SLOW_MS);
		write()
			.finally(() => clearTimeout(timer))
			.then(onSaved, fail);
	}

	return { save, isSlow, error, clearError: () => setError(null) };
}
