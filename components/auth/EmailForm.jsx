import { codeRequestSchema } from '@evenkeel/core/schemas/signIn';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/ui/button';
import { View } from '@/components/ui/elements';
import { FormInput } from '@/components/ui/input';
import { Failure } from '@/components/ui/notice';

/** Asks for an address, and hands it to the mutation `request`, which mails it a code. */
export default function EmailForm({ email = '', label, hint, action, request, onSent }) {
	const form = useForm({ resolver: zodResolver(codeRequestSchema), defaultValues: { email } });
	const submit = form.handleSubmit((values) => {
		if (!request.isPending) request.mutate(values, { onSuccess: () => onSent?.(values.email) });
	});

	return (
		<View className="gap-4">
			<FormInput
				control={form.control}
				name="email"
				label={label}
				hint={hint}
				inputMode="email"
				autoComplete="email"
				autoCapitalize="none"
				autoCorrect={false}
				enterKeyHint="send"
				onSubmitEditing={submit}
			/>
			<Failure error={request.error} />
			<Button busy={request.isPending} onPress={submit}>
				{request.error ? 'Try again' : action}
			</Button>
		</View>
	);
}
