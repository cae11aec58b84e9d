import { codeAnswerSchema } from '@evenkeel/core/schemas/signIn';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { FormInput } from '@/components/ui/input';
import { Failure } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useCodeAnswer, useCodeRequest } from '@/hooks/auth/useSignIn';
import { useBackButton } from '@/hooks/useBackButton';

export default function CodeForm({ email, onChangeEmail }) {
	const form = useForm({ resolver: zodResolver(codeAnswerSchema), defaultValues: { email, code: '' } });
	const answer = useCodeAnswer();
	const request = useCodeRequest();
	const submit = form.handleSubmit((values) => answer.mutate(values));
	useBackButton(onChangeEmail);

	function sendAgain() {
		answer.reset();
		form.resetField('code');
		request.mutate({ email });
	}

	return (
		<View className="gap-4">
			<View className="gap-2">
				<Text variant="question" aria-level={1}>
					Check your email
				</Text>
				<Text aria-live="polite">
					We sent {request.isSuccess ? 'a new' : 'a 6-digit'} code to <Text variant="strong">{email}</Text>.
				</Text>
			</View>
			<FormInput
				control={form.control}
				name="code"
				label="Code"
				hint="If it has not arrived, look in your spam folder."
				inputMode="numeric"
				autoComplete="one-time-code"
				autoFocus
				className="text-xl tracking-widest"
				onSubmitEditing={submit}
			/>
			<Failure error={answer.error ?? request.error} />
			<Button busy={answer.isPending} onPress={submit}>
				Sign in
			</Button>
			<View className="flex-row flex-wrap justify-center">
				<Button variant="ghost" className="max-w-full" busy={request.isPending} onPress={sendAgain}>
					Send a new code
				</Button>
				<Button variant="ghost" onPress={onChangeEmail}>
					Change email
				</Button>
			</View>
		</View>
	);
}
