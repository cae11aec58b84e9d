import DiaryOnItsWay from '@/components/sync/DiaryOnItsWay';
import ProgressBar from '@/components/transfer/ProgressBar';
import { Field } from '@/components/ui/field';
import { ActionRow, List } from '@/components/ui/list';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useHasWholeDiary } from '@/hooks/sync/useHasWholeDiary';
import { useExport } from '@/hooks/transfer/useExport';

const RESTORE_LIMITS =
	'All that you entered, with your settings and reminders. It cannot bring back Plus, report credits, finished reports, chat or the list of past imports. Health data, history sharing, notifications and the app lock need your permission again.';

const GROUPS = {
	'To keep or restore (JSON)': [
		{ kind: 'backup', icon: 'archive', title: 'Full backup', detail: 'Everything, in one file' },
	],
	'To open in a spreadsheet (CSV)': [
		{ kind: 'days', icon: 'calendar', title: 'Check-ins', detail: 'A row a day, a column per symptom' },
		{
			kind: 'episodes',
			icon: 'thermometer',
			title: 'Episodes',
			detail: 'Each hot flash and wave of anxiety',
		},
		{ kind: 'treatments', icon: 'clipboard', title: 'Treatments', detail: 'With their dates and doses' },
		{ kind: 'doses', icon: 'check-circle', title: 'Doses', detail: 'Each one that you took or skipped' },
		{
			kind: 'rest',
			icon: 'layers',
			title: 'Everything else',
			detail: 'Settings, patterns, chat and reports',
		},
	],
};

export default function ExportScreen() {
	const { start, isBusy, percent } = useExport();
	const hasWholeDiary = useHasWholeDiary();
	return (
		<Screen className="gap-5" footer={isBusy && <ProgressBar label="Making your file" percent={percent} />}>
			<Text variant="muted">
				Files are made on this phone, and need no connection. Anyone who has one can read it, so choose where
				it goes with care.
			</Text>
			{!hasWholeDiary && (
				<Field hint="A file made now may miss your older entries.">
					<DiaryOnItsWay />
				</Field>
			)}
			{Object.entries(GROUPS).map(([label, rows]) => (
				<Section key={label} title={label}>
					<List>
						{rows.map(({ kind, ...row }) => (
							<ActionRow key={kind} endIcon="share" disabled={isBusy} onPress={() => start(kind)} {...row} />
						))}
					</List>
					{rows[0].kind === 'backup' && (
						<Notice title="What a restore brings back" message={RESTORE_LIMITS} />
					)}
				</Section>
			))}
		</Screen>
	);
}
