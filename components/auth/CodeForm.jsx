import { asTyped } from '@evenkeel/core/english';
import CodeInput from '@/components/auth/CodeInput';
import { codeAnswerSchema } from '@evenkeel/core/schemas/signIn';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Failure } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useCodeAnswer, useCodeRequest } from '@/hooks/auth/useSignIn';
import { useBackButton } from '@/hooks/useBackButton';

export default function CodeForm({ email, onChangeEmail }) {
	const form = useForm({ resolver: zodResolver(codeAnswerSchema), defaultValues: { email, code: '' } });
	const answer = useCodeAnswer();
	const request = useCodeRequest();
	const submit = form.handleSubmit((values) => {
		if (!answer.isPending) answer.mutate(values);
	});
	const isEarlier = request.data?.earlier;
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
					We sent {request.isSuccess && !isEarlier ? 'another email' : 'a 6-digit code'} to{' '}
					<Text variant="strong">{asTyped(email)}</Text>.
				</Text>
			</View>
			<CodeInput
				control={form.control}
				name="code"
				label="Code"
				hint={
					isEarlier
						? 'The email from a few minutes ago still works. Look in your spam folder too.'
						: 'If it has not arrived, look in your spam folder.'
				}
				autoFocus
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
