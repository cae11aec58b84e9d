import { asTyped } from '@evenkeel/core/english';
import { dayOfNote, joinNotes } from '@evenkeel/core/sync/notes';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { View } from '@/components/ui/elements';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useCheckIn } from '@/hooks/diary/useDay';
import { useRecords } from '@/hooks/diary/useRecords';
import { useRemoval } from '@/hooks/diary/useRemoval';
import { useNoteRestoring } from '@/hooks/sync/useNoteRestoring';

export default function SavedNotes({ date }) {
	const savedNotes = useRecords('savedNotes', { from: date, to: date })?.filter(dayOfNote);
	const checkIn = useCheckIn(date);
	const restoring = useNoteRestoring();
	const discard = useRemoval('savedNotes', 'Saved note discarded');

	if (!savedNotes?.length) return null;
	return (
		<Section
			title={savedNotes.length > 1 ? 'Saved notes' : 'Saved note'}
			hint="This day was changed in two places. The later change was kept, and your words from the other are here."
		>
			{savedNotes.map((savedNote) => (
				<Card key={savedNote.id}>
					<Text selectable>{asTyped(savedNote.text)}</Text>
					<View className="flex-row flex-wrap gap-2">
						<Button
							variant="secondary"
							icon="corner-left-up"
							className="max-w-full grow"
							disabled={restoring.isPending}
							onPress={() => restoring.mutate(savedNote)}
						>
							{joinNotes(checkIn?.note, savedNote.text) ? 'Add to this day' : 'Use this note instead'}
						</Button>
						<Button variant="danger" aria-label="Discard saved note" onPress={() => discard(savedNote)}>
							Discard
						</Button>
					</View>
				</Card>
			))}
		</Section>
	);
}
