import { layOutReport } from '@evenkeel/core/reports/layOut';
import { View } from 'react-native';
import PreviewSection from '@/components/reports/PreviewSection';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Sheet } from '@/components/ui/sheet';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useReportList } from '@/hooks/reports/useReportList';
import { useReportPrinting } from '@/hooks/reports/useReportPrinting';
import { dayWithYear } from '@/lib/format';
import { goBack } from '@/lib/goBack';

// The page has no control of its own, so a keyboard needs to be able to land on it to scroll.
const FRAME = { title: 'Your report', onClose: () => goBack('/more/reports'), scrollProps: { tabIndex: 0 } };

function ReadyReport({ report }) {
	const page = layOutReport(report, dayWithYear);
	const printing = useReportPrinting(report, page);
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
			<View className="pb-1">
				<Text variant="question">{page.title}</Text>
				{page.facts.map((fact) => (
					<Text key={fact} variant="muted">
						{fact}
					</Text>
				))}
			</View>
			{page.sections.map((section) => (
				<PreviewSection key={section.title} section={section} />
			))}
			<Text variant="caption">{page.footer}</Text>
		</Sheet>
	);
}

export default function PreviewSheet({ id }) {
	const reports = useReportList();
	const report = reports?.find((candidate) => candidate.id === id && candidate.status === 'ready');
	if (report) return <ReadyReport report={report} />;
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
