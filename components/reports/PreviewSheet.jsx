import { layOutReport } from '@evenkeel/core/reports/layOut';
import { useMemo } from 'react';
import IdentityFields from '@/components/reports/IdentityFields';
import PreviewSection from '@/components/reports/PreviewSection';
import { Button } from '@/components/ui/button';
import { View } from '@/components/ui/elements';
import { EmptyState } from '@/components/ui/empty-state';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { usePrintedIdentity } from '@/hooks/reports/usePrintedIdentity';
import { useReportList } from '@/hooks/reports/useReportList';
import { useReportPrinting } from '@/hooks/reports/useReportPrinting';
import { dayWithYear, monthAndDay } from '@/lib/format';
import { goBack } from '@/lib/goBack';

const FRAME = { title: 'Your report', onClose: () => goBack('/more/reports') };

const pageOf = (report, identity) =>
	layOutReport(report, dayWithYear, { writeDay: monthAndDay, ...identity });

function ReadyReport({ report, isEarlier }) {
	const [identity, setIdentity] = usePrintedIdentity();
	const page = useMemo(() => pageOf(report), [report]);
	const printing = useReportPrinting(report, () => pageOf(report, identity));
	const footer = (
		<>
			{printing.hasFailed && (
				<Text variant="error">
					The PDF could not be made. Your report is saved, and trying again is free.
				</Text>
			)}
			<Button icon={printing.icon} busy={printing.isBusy} onPress={printing.start}>
				{printing.label}
			</Button>
		</>
	);

	return (
		<Sheet {...FRAME} footer={footer} className="gap-3 pt-2">
			{isEarlier && (
				<Notice
					tone="warm"
					title="This is the report you first asked for"
					message="It had already been made when the connection dropped, so your later changes are not in it. They are kept for your next report."
				/>
			)}
			<View className="pb-1">
				<Text variant="question">{page.title}</Text>
				{page.facts.map((fact) => (
					<Text key={fact} variant="muted">
						{fact}
					</Text>
				))}
			</View>
			<IdentityFields identity={identity} onChange={setIdentity} />
			{page.sections.map((section, index) => (
				<PreviewSection key={index} section={section} />
			))}
			<Text variant="caption">{page.footer}</Text>
		</Sheet>
	);
}

export default function PreviewSheet({ id, isEarlier }) {
	const reports = useReportList();
	const report = reports?.find((candidate) => candidate.id === id && candidate.status === 'ready');
	if (report) return <ReadyReport report={report} isEarlier={isEarlier} />;
	return (
		<Sheet {...FRAME}>
			{reports ? (
				<EmptyState
					icon="file-text"
					title="This report is not here"
					message="If you made it on another phone, it will appear once this one has synced."
				/>
			) : (
				<Skeleton />
			)}
		</Sheet>
	);
}
