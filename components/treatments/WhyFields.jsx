import { COMMON_REASONS, COMMON_SIDE_EFFECTS } from '@evenkeel/core/treatments/changes';
import { useController } from 'react-hook-form';
import { ChipChoice, ChipToggles } from '@/components/ui/chip';
import { Field } from '@/components/ui/field';
import { FormInput } from '@/components/ui/input';

const asOptions = (labels) => labels.map((label) => ({ value: label, label }));

/** Why she changed the treatment with some `name`, and any side effects. All of it is optional. */
export default function WhyFields({ control, name, asksReason = true }) {
	const { field: reason } = useController({ control, name: 'reason' });
	const { field: effects } = useController({
		control,
		name: 'sideEffects',
		rules: { deps: ['otherEffect'] },
	});
	return (
		<>
			{asksReason && (
				<Field>
					<FormInput
						control={control}
						name="reason"
						label="Why?"
						placeholder="Choose one, or use your own words"
					/>
					<ChipChoice
						label="Common reasons"
						options={asOptions(COMMON_REASONS)}
						value={reason.value}
						onChange={reason.onChange}
					/>
				</Field>
			)}
			<Field label={`Any side effects on ${name}?`}>
				<ChipToggles
					label="Common side effects"
					options={asOptions(COMMON_SIDE_EFFECTS)}
					values={effects.value}
					onChange={effects.onChange}
				/>
			</Field>
			<FormInput
				control={control}
				name="otherEffect"
				label="Another side effect"
				hint="If one worries you, ask a pharmacist or doctor. Chest pain, breathlessness or a swollen leg needs urgent help."
			/>
		</>
	);
}
