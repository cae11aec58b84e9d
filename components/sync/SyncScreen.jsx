import { asTyped } from '@evenkeel/core/english';
import WrongClockNotice from '@/components/sync/WrongClockNotice';
import { ENTITIES } from '@evenkeel/core/sync/entities';
import { router } from 'expo-router';
import RefusedChange from '@/components/sync/RefusedChange';
import RepairOffer from '@/components/sync/RepairOffer';
import { SYNC_ICONS } from '@/components/sync/syncIcons';
import { Button } from '@/components/ui/button';
import { Field } from '@/components/ui/field';
import { ActionRow, List } from '@/components/ui/list';
import { Live } from '@/components/ui/live';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useRecords } from '@/hooks/diary/useRecords';
import { useRefusedChanges } from '@/hooks/sync/useRefusedChanges';
import { useSyncStatus } from '@/hooks/sync/useSyncStatus';
import { dayWithYear } from '@/lib/format';
import { resumeSession } from '@/services/account/startSession';

const MOST_SHOWN = 20;

function RefusedChanges({ refused }) {
	const { retry } = useRefusedChanges();
	return (
		<Field label="Not synced" hint={refused.length > MOST_SHOWN && `These are the first ${MOST_SHOWN}.`}>
			{refused.slice(0, MOST_SHOWN).map((change) => (
				<RefusedChange key={`${change.entity}|${change.record.id}`} change={change} />
			))}
			{refused.length > 1 && (
				<Button variant="ghost" onPress={() => retry(refused)}>
					Try them all again
				</Button>
			)}
		</Field>
	);
}

function SavedNoteList({ notes }) {
	return (
		<Field
			label="Saved notes"
			hint="These were changed in two places. Open one to restore or discard its note."
		>
			<List>
				{notes.map((note) => (
					<ActionRow
						key={note.id}
						title={note.answerId ? 'Your course' : dayWithYear(note.date)}
						detail={asTyped(note.text)}
						onPress={() => router.navigate(ENTITIES.savedNotes.route(note))}
					/>
				))}
			</List>
		</Field>
	);
}

export default function SyncScreen() {
	const status = useSyncStatus();
	const savedNotes = useRecords('savedNotes') ?? [];
	if (!status) {
		return (
			<Screen>
				<Skeleton cards={1} />
			</Screen>
		);
	}

	const { state, title, detail, refused } = status;
	const isDamaged = status.error?.code === 'damaged';
	return (
		<Screen className="gap-6">
			<WrongClockNotice />
			<Live className="gap-3" message={title}>
				<Notice
					tone={state === 'attention' ? 'warm' : 'info'}
					icon={SYNC_ICONS[state]}
					title={title}
					message={detail}
				/>
				{isDamaged && <RepairOffer onRepaired={resumeSession} />}
				<Button
					variant="outline"
					busy={status.isSyncing}
					disabled={state === 'offline'}
					onPress={status.syncNow}
				>
					Sync now
				</Button>
			</Live>
			{refused.length > 0 && <RefusedChanges refused={refused} />}
			{savedNotes.length > 0 && <SavedNoteList notes={savedNotes} />}
			<Text variant="caption">
				Evenkeel syncs by itself while it is open and online. On a new phone, sign in with the same email and
				your diary will follow.
			</Text>
		</Screen>
	);
}
