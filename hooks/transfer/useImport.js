import { HER_ENTITIES } from '@evenkeel/core/sync/entities';
import { planImport, trackingOnly } from '@evenkeel/core/transfer/planImport';
import { readDiaryFileInSteps } from '@evenkeel/core/transfer/readDiaryFile';
import { checkFile, refusal } from '@evenkeel/core/transfer/refusals';
import { summarise } from '@evenkeel/core/transfer/summarise';
import { useState } from 'react';
import { files } from '@/device/files';
import { useAccount } from '@/hooks/account/useAccount';
import { useProgress } from '@/hooks/transfer/useProgress';
import { readClock } from '@/services/clock';
import { readEntities } from '@/services/transfer/readEntities';
import { runJob } from '@/services/transfer/runJob';
import { saveImport } from '@/services/transfer/saveImport';

const CHOOSING = { name: 'choosing' };

async function loadFile(picked) {
	checkFile(picked);
	const text = await picked.text().catch(() => Promise.reject(refusal('not_text')));
	return { name: picked.name, text };
}

/**
 * Takes a file from the picker to her diary. `stage.name` is choosing, reading, asking (which way dates are written),
 * previewing, saving or done. Nothing is written before `save`.
 */
export function useImport() {
	const { diary, sync } = useAccount();
	const { percent, restart, between } = useProgress();
	const [stage, setStage] = useState(CHOOSING);

	function begin(name) {
		restart();
		setStage({ name });
	}

	async function previewOf(file, dateOrder) {
		begin('reading');
		const hers = await readEntities(diary, HER_ENTITIES, between(0, 20));
		const options = { dateOrder, symptomDefs: hers.symptomDefs, today: readClock().today };
		const found = await runJob(readDiaryFileInSteps(file.text, options), between(20, 100));
		return {
			name: 'previewing',
			fileName: file.name,
			summary: summarise(found),
			plan: planImport(found, hers),
		};
	}

	const fail = (error) => setStage({ ...CHOOSING, error });

	const read = (file, dateOrder) =>
		previewOf(file, dateOrder).then(setStage, (error) =>
			error.code === 'ambiguous_dates' ? setStage({ name: 'asking', file, ...error.details }) : fail(error),
		);

	function choose() {
		// Days from her other phones arrive while she looks for the file.
		sync.soon();
		return files.pick(loadFile).then((file) => file && read(file), fail);
	}

	/** `trackedIds` are the file's new symptoms that she wants in her check-in. */
	function save(trackedIds) {
		begin('saving');
		return saveImport(diary, trackingOnly(stage.plan, trackedIds), between(0, 100)).then(
			(written) => setStage({ name: 'done', written }),
			(error) => setStage({ ...stage, error }),
		);
	}

	return {
		stage,
		percent,
		choose,
		save,
		answer: (dateOrder) => read(stage.file, dateOrder),
		startOver: () => setStage(CHOOSING),
	};
}
