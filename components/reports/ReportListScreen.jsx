import { daysBetween } from '@evenkeel/core/dates';
import { asTyped } from '@evenkeel/core/english';
import { counted } from '@evenkeel/core/words';
import { router } from 'expo-router';
import { useState } from 'react';
import DiaryOnItsWay from '@/components/sync/DiaryOnItsWay';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ActionRow, List, Row } from '@/components/ui/list';
import { Screen } from '@/components/ui/screen';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useHasPlus, useUser } from '@/hooks/diary/useUser';
import { useReportList } from '@/hooks/reports/useReportList';
import { useHasWholeDiary } from '@/hooks/sync/useHasWholeDiary';
import { useTimeZone } from '@/hooks/useClock';
import { dayWithYear, timeOfDay } from '@/lib/format';

const AT_A_TIME = 20;

function PastReport({ report: { id, status, paidBy, rangeStart, rangeEnd, createdAt, concern } }) {
	const title = `${dayWithYear(rangeEnd)}, ${timeOfDay(createdAt, useTimeZone())}`;
	if (status === 'pending') return <Row icon="clock" title={title} detail="Being made" />;
	if (status === 'failed') {
		const detail = paidBy === 'credit' ? 'Failed. Your credit was returned.' : 'Failed. You can try again.';
		return <Row icon="alert-circle" title={title} detail={detail} />;
	}
	const covers = `${daysBetween(rangeStart, rangeEnd) + 1} days, from ${dayWithYear(rangeStart)}`;
	return (
		<ActionRow
			icon="file-text"
			title={title}
			detail={concern ? `${covers}\n“${asTyped(concern)}”` : covers}
			onPress={() => router.navigate({ pathname: '/report/[id]', params: { id } })}
		/>
	);
}

function PastReports({ reports }) {
	const [shown, setShown] = useState(AT_A_TIME);
	return (
		<>
			<List>
				{reports.slice(0, shown).map((report) => (
					<PastReport key={report.id} report={report} />
				))}
			</List>
			{reports.length > shown && (
				<Button variant="ghost" onPress={() => setShown(shown + AT_A_TIME)}>
					Show older reports
				</Button>
			)}
		</>
	);
}

function paymentWords(hasPlus, credits) {
	if (hasPlus) return 'Reports are included with Plus.';
	if (credits > 0) return `You have ${counted(credits, 'report credit')}.`;
	return 'You have no report credits. Buy one when you need it.';
}

export default function ReportListScreen() {
	const reports = useReportList();
	const { reportCredits } = useUser();
	const hasPlus = useHasPlus();
	const hasWholeDiary = useHasWholeDiary();
	const footer = (
		<Button icon="plus" onPress={() => router.navigate('/new-report')}>
			New report
		</Button>
	);
	return (
		<Screen footer={footer}>
			{!hasWholeDiary && <DiaryOnItsWay />}
			{!reports && <Skeleton />}
			{reports?.length > 0 && <PastReports reports={reports} />}
			{reports?.length === 0 && hasWholeDiary && (
				<EmptyState
					icon="file-text"
					title="No reports yet"
					message="Before an appointment, turn your diary into one page that a doctor can take in at a glance."
				/>
			)}
			<Text variant="caption" className="mt-auto text-center">
				{paymentWords(hasPlus, reportCredits)}
			</Text>
		</Screen>
	);
}
