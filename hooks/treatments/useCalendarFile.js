import { writeCalendarFile } from '@evenkeel/core/treatments/calendarFile';
import { useMutation } from '@tanstack/react-query';
import { files } from '@/device/files';
import { showFailure } from '@/lib/toast';
import { readClock } from '@/services/clock';

/** Downloads her schedules as a calendar file, given `{ namesMedicines }`. */
export function useCalendarFile(treatments) {
	return useMutation({
		mutationFn: (options) =>
			files.shareText({
				name: 'evenkeel-calendar.ics',
				mimeType: 'text/calendar',
				text: writeCalendarFile(treatments, readClock(), options),
			}),
		onError: showFailure,
	}).mutate;
}
