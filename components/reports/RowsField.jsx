import { REPORT_LIMITS } from '@evenkeel/core/reports/rules';
import { listed } from '@evenkeel/core/words';
import { useController } from 'react-hook-form';
import { ChipToggles } from '@/components/ui/chip';
import { Field } from '@/components/ui/field';

export default function RowsField({ control, choices, concernIds }) {
	const { field, fieldState } = useController({ control, name: 'rows' });
	const isConcern = ({ id }) => concernIds.includes(id);
	const concerns = listed(choices.filter(isConcern).map(({ name }) => name));
	const always = concerns
		? `Your concern (${concerns}) and anything that needs attention always appear.`
		: 'Anything that needs attention always appears.';
	return (
		<Field
			label="What to show"
			hint={`The page holds up to ${REPORT_LIMITS.symptoms} symptoms. ${always}`}
			error={fieldState.error?.message}
		>
			<ChipToggles
				label="What to show"
				options={choices.filter((row) => !isConcern(row)).map(({ id, name }) => ({ value: id, label: name }))}
				values={field.value ?? choices.filter(({ isUsual }) => isUsual).map(({ id }) => id)}
				onChange={field.onChange}
			/>
		</Field>
	);
}
