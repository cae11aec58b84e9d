import { shownName } from '@evenkeel/core/english';
import { capitalised } from '@evenkeel/core/words';
import { Redirect } from 'expo-router';
import { useState } from 'react';
import { LIST_WORDS } from '@/components/lists/listWords';
import { Button } from '@/components/ui/button';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { FormInput } from '@/components/ui/input';
import { LeaveQuestion } from '@/components/ui/leave-question';
import { Failure } from '@/components/ui/notice';
import { PromptCard } from '@/components/ui/prompt-card';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useRecords } from '@/hooks/diary/useRecords';
import { useRemoval } from '@/hooks/diary/useRemoval';
import { useRenaming } from '@/hooks/lists/useRenaming';
import { useTurningIntoTrigger } from '@/hooks/lists/useTurningIntoTrigger';
import { useClosing } from '@/hooks/useClosing';

function TriggerOffer({ symptom, isRenaming, onDone }) {
	const { refusal, turn, isTurning } = useTurningIntoTrigger(symptom, { onDone });
	return (
		<PromptCard
			icon="tag"
			title="Is it really a trigger?"
			message="Each day that you logged it becomes a yes, and it no longer counts as a symptom."
		>
			{refusal || isRenaming ? (
				<Text className="shrink">{refusal ?? 'Save its new name first.'}</Text>
			) : (
				<Button variant="secondary" size="small" busy={isTurning} onPress={turn}>
					Make it a trigger
				</Button>
			)}
		</PromptCard>
	);
}

function EntryForm({ entity, entry }) {
	const { noun } = LIST_WORDS[entity];
	const { isClosing, close } = useClosing();
	const { control, hasChanges, save, isSaving, error } = useRenaming(entity, entry, { onSaved: close });
	const remove = useRemoval(entity, `${shownName(entry)} removed`);
	const [isConfirming, setIsConfirming] = useState(false);

	function confirmRemoval() {
		setIsConfirming(false);
		remove(entry).then(close);
	}

	const footer = (
		<>
			<Failure error={error} />
			<Button busy={isSaving} onPress={save}>
				Save
			</Button>
		</>
	);
	return (
		<Sheet title={capitalised(noun)} onSave={save} footer={footer}>
			<FormInput
				control={control}
				name="name"
				label="Name"
				hint="A new name keeps all of its history."
				enterKeyHint="done"
				onSubmitEditing={save}
			/>
			{entity === 'symptomDefs' && <TriggerOffer symptom={entry} isRenaming={hasChanges} onDone={close} />}
			<Button variant="danger" icon="trash-2" onPress={() => setIsConfirming(true)}>
				{`Remove this ${noun}`}
			</Button>
			<ConfirmDialog
				open={isConfirming}
				title={`Remove ${entry.name}?`}
				message="It will also leave your calendar, patterns and new reports. To keep its history, untick it instead."
				confirmLabel="Remove it"
				onConfirm={confirmRemoval}
				onCancel={() => setIsConfirming(false)}
			/>
			<LeaveQuestion hasChanges={hasChanges && !isClosing} />
		</Sheet>
	);
}

/** One of her symptoms or triggers, to rename or remove. */
export default function EntrySheet({ entity, id }) {
	const entries = useRecords(entity);
	// Kept, so that the sheet can close after it is removed.
	const [entry] = useState(() => entries.find((each) => each.id === id));
	return entry ? <EntryForm entity={entity} entry={entry} /> : <Redirect href="/" />;
}
