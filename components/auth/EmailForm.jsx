import { codeRequestSchema } from '@evenkeel/core/schemas/signIn';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { FormInput } from '@/components/ui/input';
import { Failure } from '@/components/ui/notice';
import { useCodeRequest } from '@/hooks/auth/useSignIn';

export default function EmailForm({ email, onSent }) {
	const form = useForm({ resolver: zodResolver(codeRequestSchema), defaultValues: { email } });
	const request = useCodeRequest();
	const submit = form.handleSubmit((values) =>
		request.mutate(values, { onSuccess: () => onSent(values.email) }),
	);

	return (
		<View className="gap-4">
			<FormInput
				control={form.control}
				name="email"
				label="Email"
				hint="New here or coming back, a code signs you in. There is no password to remember."
				inputMode="email"
				autoComplete="email"
				autoCapitalize="none"
				autoCorrect={false}
				enterKeyHint="send"
				onSubmitEditing={submit}
			/>
			<Failure error={request.error} />
			<Button busy={request.isPending} onPress={submit}>
				{request.error ? 'Try again' : 'Email me a code'}
			</Button>
		</View>
	);
}
