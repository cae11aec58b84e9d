import { hasReviewInHand } from '@evenkeel/core/appointments/appointments';
import { daysBetween } from '@evenkeel/core/dates';
import { treatmentCautions } from '@evenkeel/core/treatments/cautions';
import { checksAhead, DAYS_OF_NOTICE } from '@evenkeel/core/treatments/checks';
import { useMemo } from 'react';
import { useRecords } from '@/hooks/diary/useRecords';
import { useUser } from '@/hooks/diary/useUser';
import { useDismissal } from '@/hooks/useDismissal';

function useRule(rule, today) {
	const treatments = useRecords('treatments');
	const user = useUser();
	return useMemo(() => rule({ treatments, user, today }), [rule, treatments, user, today]);
}

export const useCautions = (today) => useRule(treatmentCautions, today);

export const useChecks = (today) => useRule(checksAhead, today);

/** Today's cautions, until she puts them away. They stay on Treatments. */
export function useNewCautions(today) {
	const cautions = useCautions(today);
	const occasion = cautions.map(({ kind, treatment, since }) => [kind, treatment.id, since]).join();
	const { isShown, dismiss } = useDismissal('treatmentCautions', occasion);
	return cautions.length > 0 && isShown && { cautions, dismiss };
}

/** Reviews, tests and replacements that are near, until she puts them away. An overdue coil is a caution. */
export function useNearChecks(today) {
	const appointments = useRecords('appointments');
	const needsBooking = appointments && !hasReviewInHand(appointments, today);
	const checks = useChecks(today).filter(
		({ kind, date }) =>
			daysBetween(today, date) <= DAYS_OF_NOTICE[kind] &&
			(kind !== 'coil' || date >= today) &&
			(kind !== 'review' || needsBooking),
	);
	const { isShown, dismiss } = useDismissal('checks', checks.map(({ date }) => date).join());
	return checks.length > 0 && isShown && { checks, dismiss };
}
