import { asTyped } from '@evenkeel/core/english';
import ProgressBar from '@/components/transfer/ProgressBar';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { Failure } from '@/components/ui/notice';
import { useUndoImport } from '@/hooks/transfer/useUndoImport';

export default function UndoImportDialog({ record, onUndone, onCancel }) {
	const { undo, isBusy, error, percent } = useUndoImport(onUndone);
	return (
		<ConfirmDialog
			open
			title="Undo this import?"
			message={`Everything from “${asTyped(record.fileName)}” will be removed from all your devices. Anything that you entered yourself, or that another import also holds, stays.`}
			confirmLabel="Undo it"
			busy={isBusy}
			onConfirm={() => undo(record)}
			onCancel={onCancel}
		>
			{isBusy && <ProgressBar label="Undoing" percent={percent} />}
			<Failure error={error} />
		</ConfirmDialog>
	);
}
