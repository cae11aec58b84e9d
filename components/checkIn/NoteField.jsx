import { LIMITS } from '@evenkeel/core/limits';
import { counted } from '@evenkeel/core/words';
import { useWatch } from 'react-hook-form';
import { Input } from '@/components/ui/input';

export default function NoteField({ form, onType }) {
	const note = useWatch({ control: form.control, name: 'note' }) ?? '';
	const excess = note.trim().length - LIMITS.noteLength;
	const count =
		excess > 0
			? `${counted(excess, 'character')} too many`
			: `${note.length} of ${LIMITS.noteLength} characters`;

	function type(text) {
		form.setValue('note', text);
		onType?.();
	}

	return (
		<Input
			label="Note"
			multiline
			placeholder="Anything you want to remember"
			hint={note ? count : undefined}
			className={excess > 0 ? 'border-destructive' : undefined}
			value={note}
			onChangeText={type}
		/>
	);
}
