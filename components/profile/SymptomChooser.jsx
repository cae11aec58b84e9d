import { symptomNamed } from '@evenkeel/core/diary/symptoms';
import { symptomDefSchema } from '@evenkeel/core/schemas/symptomDef';
import { zodResolver } from '@hookform/resolvers/zod';
import { useImperativeHandle } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Chip, ChipRow } from '@/components/ui/chip';
import { FormInput } from '@/components/ui/input';
import { LeaveQuestion } from '@/components/ui/leave-question';

const resolver = zodResolver(symptomDefSchema.pick({ name: true }));

/**
 * Switches symptoms on and off, and adds her own. `onChange` gets the one that changed.
 * Its ref's `finish(next)` adds a name that she has only typed, and calls `next` unless that name is refused.
 */
export default function SymptomChooser({ ref, symptoms, onChange }) {
	const form = useForm({ resolver, defaultValues: { name: '' } });
	const hasTyped = useWatch({ control: form.control, name: 'name' }).trim() !== '';

	const add = (next) =>
		form.handleSubmit(({ name }) => {
			onChange({ ...symptomNamed(name, symptoms), active: true });
			form.reset();
			next?.();
		})();
	useImperativeHandle(ref, () => ({ finish: (next) => (hasTyped ? add(next) : next()) }));

	return (
		<>
			<ChipRow label="Symptoms to track">
				{symptoms.map((symptom) => (
					<Chip
						key={symptom.id}
						label={symptom.name}
						selected={symptom.active}
						onPress={() => onChange({ ...symptom, active: !symptom.active })}
					/>
				))}
			</ChipRow>
			<View className="gap-3">
				<FormInput
					control={form.control}
					name="name"
					label="Something else"
					placeholder="Such as restless legs"
					enterKeyHint="done"
					onSubmitEditing={() => add()}
				/>
				<Button variant="secondary" icon="plus" onPress={() => add()}>
					Add symptom
				</Button>
			</View>
			<LeaveQuestion hasChanges={hasTyped} message="The symptom that you typed has not been added." />
		</>
	);
}
