import { errorProps } from '@/components/ui/aria';
import { inHerEnglish } from '@/services/english';
import { useController } from 'react-hook-form';
import { TextInput } from 'react-native';
import { Field } from '@/components/ui/field';
import { cn } from '@/lib/cn';
import { useColors } from '@/lib/theme';

const LONGEST_SEARCH = 200;

export function Input({ label, hint, error, placeholder, multiline, className, ...props }) {
	const colors = useColors();
	return (
		<Field label={label} hint={hint} error={error}>
			<TextInput
				aria-label={inHerEnglish(label)}
				placeholder={inHerEnglish(placeholder)}
				{...errorProps(inHerEnglish(error))}
				multiline={multiline}
				textAlignVertical={multiline ? 'top' : 'center'}
				placeholderTextColor={colors['muted-foreground']}
				className={cn(
					'min-h-[48px] rounded-lg border border-input bg-card px-3 py-2.5 font-sans text-base text-foreground web:outline-primary',
					multiline && 'min-h-[96px]',
					error && 'border-destructive',
					className,
				)}
				{...props}
			/>
		</Field>
	);
}

export function SearchInput(props) {
	return (
		<Input
			inputMode="search"
			enterKeyHint="search"
			clearButtonMode="while-editing"
			maxLength={LONGEST_SEARCH}
			{...props}
		/>
	);
}

/** An Input bound to one field of a react-hook-form form. */
export function FormInput({ control, name, ...props }) {
	const { field, fieldState } = useController({ control, name });
	return (
		<Input
			value={field.value ?? ''}
			onChangeText={field.onChange}
			error={fieldState.error?.message}
			{...props}
		/>
	);
}
