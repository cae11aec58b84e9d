import { openFile } from '@evenkeel/core/transfer/files/openFile';
import { trackingOnly } from '@evenkeel/core/transfer/planImport';
import { nextQuestion } from '@evenkeel/core/transfer/questions';
import { useEffect, useRef, useState } from 'react';
import { files } from '@/device/files';
import { useAccount } from '@/hooks/account/useAccount';
import { useProgress } from '@/hooks/transfer/useProgress';
import { previewImport } from '@/services/transfer/previewImport';
import { createPace } from '@/services/transfer/runJob';
import { saveImport } from '@/services/transfer/saveImport';

const CHOOSING = { name: 'choosing' };

// Past this size, opening a file is nearly all of the work.
const LARGE_BYTES = 20e6;

/**
 * Takes a file from the picker to her diary. `stage.name` is choosing, reading, locked (it needs a password), asking
 * (which way dates are written), previewing (perhaps with a `question` first), saving or done.
 * Nothing is written before `save`.
 */
export function useImport() {
	const { diary, sync } = useAccount();
	const { percent, restart, between } = useProgress();
	const [stage, setStage] = useState(CHOOSING);
	const reading = useRef(null);
	useEffect(() => () => reading.current?.abort(), []);

	function begin(name) {
		restart();
		setStage({ name });
	}

	/** Shows the stage that `work(signal)` resolves to, unless she has cancelled by then. */
	function attempt(work) {
		reading.current?.abort();
		reading.current = new AbortController();
		const { signal } = reading.current;
		return work(signal)
			.catch((error) => ({ ...CHOOSING, error }))
			.then((next) => next && !signal.aborted && setStage(next));
	}

	const read = (file, options) =>
		previewImport(diary, file.parts, file.answers, options).then(
			(preview) => ({
				name: 'previewing',
				file,
				preview,
				question: nextQuestion(preview, file.answers, file.askedCount),
			}),
			(error) =>
				error.code === 'ambiguous_dates' ? { name: 'asking', file, ...error.details } : Promise.reject(error),
		);

	async function open(picked, signal) {
		const askPassword = (error) =>
			new Promise((unlock, reject) => {
				signal.addEventListener('abort', reject);
				if (signal.aborted) reject(new Error('Cancelled'));
				else setStage({ name: 'locked', fileName: picked.name, error, unlock });
			}).then((password) => {
				begin('reading');
				return password;
			});

		begin('reading');
		const opened = picked.size > LARGE_BYTES ? 85 : 20;
		const parts = await openFile(picked, { askPassword, pace: createPace(between(0, opened), signal) });
		const file = { name: picked.name, parts, answers: {}, askedCount: 0 };
		return read(file, { onProgress: between(opened, 100), signal });
	}

	function choose() {
		// Days from her other phones arrive while she looks for the file.
		sync.soon();
		return attempt((signal) => files.pick((picked) => open(picked, signal)));
	}

	/** Reads the file again with more of her answers: a `dateOrder`, or some `columns`, `tags` or `moods`. */
	function answer(about, given) {
		const { answers, askedCount } = stage.file;
		const value = about === 'dateOrder' ? given : { ...answers[about], ...given };
		const file = { ...stage.file, answers: { ...answers, [about]: value }, askedCount: askedCount + 1 };
		begin('reading');
		return attempt((signal) => read(file, { onProgress: between(0, 100), signal }));
	}

	/** `trackedIds` are the file's new symptoms and triggers that she wants in her check-in. */
	function save(trackedIds) {
		begin('saving');
		return saveImport(
			diary,
			trackingOnly(stage.preview.plan, trackedIds),
			between(0, 100),
			stage.file.name,
		).then(
			(saved) => setStage({ name: 'done', ...saved }),
			(error) => setStage({ ...stage, error }),
		);
	}

	function startOver() {
		reading.current?.abort();
		setStage(CHOOSING);
	}

	return {
		stage,
		percent,
		choose,
		answer,
		save,
		startOver,
		ask: (question) => setStage({ ...stage, question }),
		track: (trackedIds) => setStage({ ...stage, file: { ...stage.file, trackedIds } }),
	};
}
