import { shownName } from '@evenkeel/core/english';
import { aboutEntity } from '@evenkeel/core/sync/entities';
import { useImperativeHandle, useState } from 'react';
import { LIST_WORDS } from '@/components/lists/listWords';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Chip, ChipRow } from '@/components/ui/chip';
import { View } from '@/components/ui/elements';
import { Input } from '@/components/ui/input';
import { LeaveQuestion } from '@/components/ui/leave-question';
import { showFailure } from '@/lib/toast';

/**
 * Switches the `choices` of her symptom or trigger list on and off, and adds her own. `onChange` gets the one that
 * changed. Its ref's `finish(next)` adds a name that she has only typed, and calls `next` unless that is refused.
 */
export default function ListChooser({ ref, list: { entity, choices, named, refusalOf, onChange } }) {
	const { noun, group, example } = LIST_WORDS[entity];
	const [typed, setTyped] = useState('');
	const [error, setError] = useState(null);
	const hasTyped = typed.trim() !== '';

	function type(text) {
		setTyped(text);
		setError(null);
	}

	function add(next) {
		const { data: name, error: fault } = aboutEntity(entity).schema().shape.name.safeParse(typed.trim());
		const refusal = fault ? fault.issues[0].message : refusalOf(name);
		if (refusal) return setError(refusal);
		onChange({ ...named(name), active: true });
		type('');
		return next?.();
	}
	useImperativeHandle(ref, () => ({ finish: (next) => (hasTyped ? add(next) : next()) }));

	function toggle(choice) {
		const refusal = !choice.active && refusalOf(choice.name);
		if (refusal) showFailure({ isForHer: true, message: refusal });
		else onChange({ ...choice, active: !choice.active });
	}

	return (
		<>
			<Card className="p-3">
				<ChipRow label={group}>
					{choices.map((choice) => (
						<Chip
							key={choice.id}
							label={shownName(choice)}
							selected={choice.active}
							onPress={() => toggle(choice)}
						/>
					))}
				</ChipRow>
			</Card>
			<View className="gap-2">
				<Input
					label="Something else"
					placeholder={example}
					enterKeyHint="done"
					value={typed}
					error={error}
					onChangeText={type}
					onSubmitEditing={() => add()}
				/>
				<Button variant="secondary" icon="plus" onPress={() => add()}>
					{`Add ${noun}`}
				</Button>
			</View>
			<LeaveQuestion hasChanges={hasTyped} message={`The ${noun} that you typed has not been added.`} />
		</>
	);
}
