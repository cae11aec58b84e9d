import { REPORT_CHECK_INS } from '@evenkeel/core/reports/rules';
import { reportRequestSchema } from '@evenkeel/core/schemas/report';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { requestReport } from '@/api/reports';
import { REPORT_DRAFT } from '@/constants/drafts';
import { newId } from '@/device/ids';
import { useAccount } from '@/hooks/account/useAccount';

const resolver = zodResolver(reportRequestSchema);

// The draft keeps its id, so that a second tap or a retry, even after a restart, is the same report.
function startingValues({ draft, reports, checkInCounts }) {
	if (draft && !reports.some(({ id, status }) => id === draft.id && status === 'ready')) return draft;
	return { id: newId(), days: checkInCounts[90] >= REPORT_CHECK_INS ? 90 : 180, concern: '', questions: [] };
}

async function make({ client, diary, sync }, request) {
	await diary.local.set(REPORT_DRAFT, request);
	await sync.now();
	try {
		const report = await requestReport(client, request);
		await diary.receive({ reports: [report] });
		await diary.local.set(REPORT_DRAFT, null);
		return report;
	} finally {
		// Brings her credits as they now stand.
		sync.soon();
	}
}

/** The new report's form, which is kept as a draft until the report is made. */
export function useReportForm(start, onMade) {
	const account = useAccount();
	const [defaultValues] = useState(() => startingValues(start));
	const form = useForm({ resolver, defaultValues });
	const making = useMutation({ mutationFn: (request) => make(account, request) });

	useEffect(() => {
		// If storage is failing, making the report says so.
		const callback = ({ values }) => account.diary.local.set(REPORT_DRAFT, values).catch(() => {});
		return form.subscribe({ formState: { values: true }, callback });
	}, [form, account]);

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
