import { aboutEntity } from '@evenkeel/core/sync/entities';
import { planImport } from '@evenkeel/core/transfer/planImport';
import { readInSteps } from '@evenkeel/core/transfer/readDiaryFile';
import { groupSkipped, sampleDays } from '@evenkeel/core/transfer/summarise';
import { readClock } from '@/services/clock';
import { readEntities } from '@/services/transfer/readEntities';
import { runJob } from '@/services/transfer/runJob';

/** Reads a file's parts with her `answers` so far, and works out what saving it would do. Nothing is written. */
export async function previewImport(diary, parts, answers, { onProgress, signal }) {
	const entities = (await diary.entities()).filter((entity) => aboutEntity(entity).hers);
	const hers = await readEntities(diary, entities, (share) => onProgress(share * 0.2));
	const { symptomDefs, triggerDefs, treatments } = hers;
	const { today, timeZone } = readClock();
	const job = readInSteps(parts, { ...answers, symptomDefs, triggerDefs, treatments, today, timeZone });
	const { file, choices } = await runJob(job, (share) => onProgress(0.2 + share * 0.8), signal);
	const plan = planImport(file, hers);
	return {
		plan,
		choices,
		source: file.source,
		remarks: file.remarks,
		skipped: groupSkipped(file.skipped),
		days: sampleDays(plan, hers),
	};
}
