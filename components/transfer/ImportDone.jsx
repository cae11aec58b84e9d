import { router } from 'expo-router';
import { useState } from 'react';
import { recordCounts } from '@/components/transfer/recordCounts';
import UndoImportDialog from '@/components/transfer/UndoImportDialog';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';

export default function ImportDone({ record, written, onAnother }) {
	const [isUndoing, setIsUndoing] = useState(false);
	const added = recordCounts((entity) => written[entity]);
	return (
		<Screen className="justify-center">
			<EmptyState
				icon="check"
				title="Your history is in"
				message={added ? `Added ${added}.` : 'Your diary is up to date with this file.'}
			>
				<Button onPress={() => router.navigate('/calendar')}>Open the calendar</Button>
				<Button variant="ghost" onPress={onAnother}>
					Import another file
				</Button>
				<Button variant="danger" onPress={() => setIsUndoing(true)}>
					Undo this import
				</Button>
			</EmptyState>
			{isUndoing && (
				<UndoImportDialog record={record} onUndone={onAnother} onCancel={() => setIsUndoing(false)} />
			)}
		</Screen>
	);
}
