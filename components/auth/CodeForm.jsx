import { asTyped } from '@evenkeel/core/english';
import CodeInput from '@/components/auth/CodeInput';
import { codeAnswerSchema } from '@evenkeel/core/schemas/signIn';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/ui/button';
import { View } from '@/components/ui/elements';
import { Failure, Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useCodeAnswer, useCodeRequest } from '@/hooks/auth/useSignIn';
import { useBackButton } from '@/hooks/useBackButton';

export default function CodeForm({ email, firstReply, onChangeEmail }) {
	const form = useForm({ resolver: zodResolver(codeAnswerSchema), defaultValues: { email, code: '' } });
	const answer = useCodeAnswer();
	const request = useCodeRequest();
	const submit = form.handleSubmit((values) => {
		if (!answer.isPending) answer.mutate(values);
	});
	const [latestReply, setLatestReply] = useState();
	const { earlier: isEarlier, accountsOnly, isRepeat } = latestReply ?? firstReply ?? {};
	useBackButton(onChangeEmail);

	function sendAgain() {
		answer.reset();
		form.resetField('code');
		request.mutate(
			{ email },
			{ onSuccess: (reply) => setLatestReply({ ...reply, isRepeat: !accountsOnly }) },
		);
	}

	return (
		<View className="gap-4">
			<View className="gap-2">
				<Text variant="question" aria-level={1}>
					Check your email
				</Text>
				<Text aria-live="polite">
					{accountsOnly
						? 'If you have an account, we sent a code to '
						: `We sent ${isRepeat && !isEarlier ? 'another email' : 'a 6-digit code'} to `}
					<Text variant="strong">{asTyped(email)}</Text>.
				</Text>
			</View>
			{accountsOnly && (
				<Notice
					title="New to Evenkeel?"
					message="A lot of codes have been asked for on this network. To start an account, switch between Wi-Fi and mobile data or wait 15 minutes, then send a new code."
				/>
			)}
			<CodeInput
				control={form.control}
				name="code"
				label="Code"
				hint={
					isEarlier || accountsOnly
						? 'Use our latest email, which may be up to an hour old. Look in your spam and trash too.'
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
