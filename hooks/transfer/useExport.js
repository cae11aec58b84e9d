import { writeBackup } from '@evenkeel/core/transfer/backup';
import { SPREADSHEETS } from '@evenkeel/core/transfer/spreadsheets';
import { useMutation } from '@tanstack/react-query';
import { files } from '@/device/files';
import { useAccount } from '@/hooks/account/useAccount';
import { useProgress } from '@/hooks/transfer/useProgress';
import { showFailure } from '@/lib/toast';
import { readClock } from '@/services/clock';
import { readEntities } from '@/services/transfer/readEntities';
import { runJob } from '@/services/transfer/runJob';
import { collectWidgetTaps } from '@/services/widget/collectWidgetTaps';

const CSV = { extension: 'csv', mimeType: 'text/csv' };

// Others may see a file's name, so none says anything about her health.
const FILES = {
	backup: {
		name: 'backup',
		extension: 'json',
		mimeType: 'application/json',
		write: writeBackup,
	},
	days: { name: 'days', ...CSV, ...SPREADSHEETS.days },
	episodes: { name: 'moments', ...CSV, ...SPREADSHEETS.episodes },
	treatments: { name: 'routines', ...CSV, ...SPREADSHEETS.treatments },
	doses: { name: 'ticks', ...CSV, ...SPREADSHEETS.doses },
	rest: { name: 'other', ...CSV, ...SPREADSHEETS.rest },
};

/** Builds a file from the diary on this phone, and hands it to the share sheet or the browser's downloads. */
export function useExport() {
	const { diary } = useAccount();
	const { percent, restart, between } = useProgress();
	const exporting = useMutation({
		onMutate: restart,
		async mutationFn(kind) {
			const { name, extension, mimeType, write, entities = await diary.entities() } = FILES[kind];
			const clock = readClock();
			await collectWidgetTaps(diary);
			const records = await readEntities(diary, entities, between(0, 50));
			const text = await runJob(write(records, clock), between(50, 100));
			between(50, 100)(1);
			await files.shareText({ name: `evenkeel-${name}-${clock.today}.${extension}`, text, mimeType });
		},
		onError: showFailure,
	});
	return { start: exporting.mutate, isBusy: exporting.isPending, percent };
}
