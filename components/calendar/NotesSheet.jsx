import { searchNotes } from '@evenkeel/core/diary/searchNotes';
import { asTyped } from '@evenkeel/core/english';
import { counted } from '@evenkeel/core/words';
import { router } from 'expo-router';
import { useDeferredValue, useState } from 'react';
import DiaryOnItsWay from '@/components/sync/DiaryOnItsWay';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { SearchInput } from '@/components/ui/input';
import { ActionRow, List } from '@/components/ui/list';
import { Sheet } from '@/components/ui/sheet';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useRecords } from '@/hooks/diary/useRecords';
import { useHasWholeDiary } from '@/hooks/sync/useHasWholeDiary';
import { dayWithYear } from '@/lib/format';

const PAGE = 20;

const NO_NOTES = {
	icon: 'edit-3',
	title: 'No notes yet',
	message: 'You can add one at the end of any check-in.',
};
const NO_MATCH = {
	icon: 'search',
	title: 'No note has those words',
	message: 'Try fewer words, or part of one.',
};

function FoundNotes({ checkIns, query }) {
	const hasWholeDiary = useHasWholeDiary();
	const [most, setMost] = useState(PAGE);
	const found = searchNotes(checkIns, query);
	if (found.length === 0)
		return hasWholeDiary ? <EmptyState {...(query ? NO_MATCH : NO_NOTES)} /> : <DiaryOnItsWay />;
	return (
		<>
			{!hasWholeDiary && <DiaryOnItsWay />}
			<Text variant="strong" aria-live="polite" className="-mb-3">
				{counted(found.length, 'note')}
			</Text>
			<List>
				{found.slice(0, most).map(({ date, note }) => (
					<ActionRow
						key={date}
						title={asTyped(note)}
						detail={dayWithYear(date)}
						onPress={() => router.navigate(`/day/${date}`)}
					/>
				))}
			</List>
			{found.length > most && (
				<Button variant="secondary" onPress={() => setMost(most + PAGE)}>
					Show earlier notes
				</Button>
			)}
		</>
	);
}

export default function NotesSheet() {
	const checkIns = useRecords('checkIns');
	const [typed, setTyped] = useState('');
	const query = useDeferredValue(typed.trim());
	return (
		<Sheet title="Your notes">
			<SearchInput
				label="Search your notes"
				placeholder="A word that you wrote"
				value={typed}
				onChangeText={setTyped}
			/>
			{checkIns ? <FoundNotes checkIns={checkIns} query={query} /> : <Skeleton />}
		</Sheet>
	);
}
