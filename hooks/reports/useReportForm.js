import { rangeEnding } from '@evenkeel/core/dates';
import { REPORT_CHECK_INS } from '@evenkeel/core/reports/rules';
import { isAsRequested, withNewWishes } from '@evenkeel/core/reports/wishes';
import { reportRequestSchema } from '@evenkeel/core/schemas/report';
import { treatmentEvents } from '@evenkeel/core/treatments/events';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { requestReport } from '@/api/reports';
import { REPORT_DRAFT } from '@/constants/drafts';
import { newId } from '@/device/ids';
import { useAccount } from '@/hooks/account/useAccount';

const resolver = zodResolver(reportRequestSchema);

/** Three months, unless they hold too few check-ins, or six would show another change of treatment. */
function usualDays({ diary: { treatments, today }, checkInCounts }) {
	const [near, far] = [90, 180].map((days) => treatmentEvents(treatments, rangeEnding(today, days)).length);
	const showsMore = far > near && checkInCounts[180] > checkInCounts[90];
	return checkInCounts[90] < REPORT_CHECK_INS || showsMore ? 180 : 90;
}

// The draft keeps its id, so that a second tap or a retry, even after a restart, is the same report.
function startingValues(start) {
	const { draft, reports, wishes } = start;
	const isOpen = draft && !reports.some(({ id, status }) => id === draft.id && status === 'ready');
	return withNewWishes(
		isOpen ? draft : { id: newId(), days: usualDays(start), concern: '', questions: [] },
		wishes,
	);
}

/** Resolves to the report's `id`. It `isEarlier` when a request whose reply was lost had asked for something else. */
async function make({ client, diary, sync }, request, basis) {
	await diary.local.set(REPORT_DRAFT, { ...request, basis });
	await sync.now();
	try {
		const report = await requestReport(client, request);
		await diary.receive({ reports: [report] });
		const another = !isAsRequested(report, request) && { ...request, id: newId(), basis };
		await diary.local.set(REPORT_DRAFT, another || null);
		return { id: report.id, isEarlier: Boolean(another) };
	} finally {
		// Brings her credits as they now stand.
		sync.soon();
	}
}

/** The new report's form, which is kept as a draft until the report is made. */
export function useReportForm(start, onMade) {
	const account = useAccount();
	const [basis] = useState(start.wishes);
	const [defaultValues] = useState(() => startingValues(start));
	const form = useForm({ resolver, defaultValues });
	const making = useMutation({ mutationFn: (request) => make(account, request, basis) });

	useEffect(() => {
		// If storage is failing, making the report says so.
		const callback = ({ values }) =>
			account.diary.local.set(REPORT_DRAFT, { ...values, basis }).catch(() => {});
		return form.subscribe({ formState: { values: true }, callback });
	}, [form, account, basis]);

	const isMaking = making.isPending || making.isSuccess;
	const isPaidFor = start.reports.some(({ id, status }) => id === defaultValues.id && status !== 'failed');
	return {
		form,
		// Given to the call, so that nothing opens if she has closed the sheet meanwhile.
		submit: form.handleSubmit((request) => making.mutate(request, { onSuccess: onMade })),
		isMaking,
		error: making.error,
		isPaidFor,
	};
}
