import { inHerEnglish } from '@/services/english';
import { reportHtml } from '@evenkeel/core/reports/html';
import { paperFor } from '@evenkeel/core/reports/paper';
import { useMutation } from '@tanstack/react-query';
import { phoneRegion } from '@/device/locale';
import { PRINT_ACTION, printPage } from '@/device/print';

/** Turns a report's page into a PDF. It happens on the phone, so it works offline and a retry costs nothing. */
export function useReportPrinting({ fileUri: name }, layOut) {
	const { mutate, isPending, error } = useMutation({
		mutationFn: () =>
			printPage({
				name,
				html: reportHtml(layOut(), name.replace(/\.pdf$/, ''), inHerEnglish),
				paper: paperFor(phoneRegion()),
			}),
	});
	return { ...PRINT_ACTION, start: () => mutate(), isBusy: isPending, hasFailed: Boolean(error) };
}
