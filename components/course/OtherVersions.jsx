import { asTyped } from '@evenkeel/core/english';
import { joinNotes } from '@evenkeel/core/sync/notes';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { View } from '@/components/ui/elements';
import { Field } from '@/components/ui/field';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useAnswer } from '@/hooks/course/useAnswer';
import { useRecords } from '@/hooks/diary/useRecords';
import { useRemoval } from '@/hooks/diary/useRemoval';
import { useNoteRestoring } from '@/hooks/sync/useNoteRestoring';

function OtherVersion({ savedNote }) {
	const kept = useAnswer(savedNote.answerId)?.text;
	const restoring = useNoteRestoring();
	const discard = useRemoval('savedNotes', 'Other answer discarded');
	return (
		<Card>
			{kept ? (
				<Field label="Your answer now">
					<Text>{asTyped(kept)}</Text>
				</Field>
			) : null}
			<Field label="You also wrote">
				<Text selectable>{asTyped(savedNote.text)}</Text>
			</Field>
			<View className="flex-row flex-wrap gap-2">
				<Button
					variant="secondary"
					size="small"
					disabled={restoring.isPending}
					onPress={() => restoring.mutate(savedNote)}
				>
					{joinNotes(kept, savedNote.text) ? 'Add to my answer' : 'Use this instead'}
				</Button>
				<Button variant="danger" size="small" onPress={() => discard(savedNote)}>
					Discard
				</Button>
			</View>
		</Card>
	);
}

/** Her words that lost when one question was answered on two devices. */
export default function OtherVersions() {
	const savedNotes = useRecords('savedNotes')?.filter(({ answerId }) => answerId);
	if (!savedNotes?.length) return null;
	return (
		<Section title="Written in two places">
			{savedNotes.map((savedNote) => (
				<OtherVersion key={savedNote.id} savedNote={savedNote} />
			))}
		</Section>
	);
}
