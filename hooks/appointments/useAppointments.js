import {
	appointmentPrompt,
	daysBefore,
	reportForNext,
	splitAppointments,
} from '@evenkeel/core/appointments/appointments';
import { openQuestions } from '@evenkeel/core/appointments/savedQuestions';
import { useRecords } from '@/hooks/diary/useRecords';
import { useToday } from '@/hooks/useClock';
import { useDismissal } from '@/hooks/useDismissal';

/** Her `upcoming` and `past` appointments, or undefined while they load. */
export function useAppointments() {
	const appointments = useRecords('appointments');
	const today = useToday();
	return appointments && splitAppointments(appointments, today);
}

/** The report that she has already made for her `next` appointment, if there is one. */
export function useMadeReport(next) {
	const appointments = useAppointments();
	const reports = useRecords('reports', daysBefore(next));
	return appointments && reports && reportForNext(appointments, reports);
}

export function useOpenQuestions() {
	const questions = useRecords('savedQuestions');
	return questions && openQuestions(questions);
}

/** What Today says about an appointment, until she puts that step away. */
export function useAppointmentPrompt(today) {
	const prompt = appointmentPrompt(useRecords('appointments') ?? [], today);
	const { isShown, dismiss } = useDismissal('appointment', `${prompt?.step} ${prompt?.appointment.day}`);
	return prompt && isShown && { ...prompt, dismiss };
}
