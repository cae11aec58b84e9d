import { router } from 'expo-router';
import { opener } from '@/lib/opener';

export const APPOINTMENTS = '/more/appointments';

export const openAppointment = opener('/appointment');

export const openPreparation = opener('/prepare');

export const openAgreed = opener('/agreed');

/** Opens the report that she has made, or else the form for one. */
export const openPage = (report) =>
	report ? opener('/report/[id]')(report) : router.navigate('/new-report');

/** Opens a saved question by its `id`, or a new one that starts as `text`. Her words stay out of the address. */
export function openQuestion({ id, text = '' }) {
	questionStart.text = text;
	opener('/question')({ id });
}

export const questionStart = { text: '' };
