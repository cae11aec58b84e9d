import { asTyped } from '@evenkeel/core/english';
import { emailChangeSchema } from '@evenkeel/core/schemas/signIn';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import CodeInput from '@/components/auth/CodeInput';
import { Button } from '@/components/ui/button';
import { View } from '@/components/ui/elements';
import { Failure, Notice } from '@/components/ui/notice';
import { showToast } from '@/lib/toast';

const showSent = ({ earlier }) =>
	showToast(earlier ? 'The codes in our latest emails still work' : 'The codes are on their way');

export default function ChangeCodesForm({ currentEmail, newEmail, request, answer, startOver }) {
	const form = useForm({
		resolver: zodResolver(emailChangeSchema),
		defaultValues: { email: newEmail, currentCode: '', newCode: '' },
	});
	const markWrongCode = ({ code, details, message }) =>
		code === 'wrong_code' && form.setError(details.field, { message });
	const submit = form.handleSubmit((codes) => {
		if (!answer.isPending) answer.mutate(codes, { onError: markWrongCode });
	});

	function sendAgain() {
		answer.reset();
		request.mutate({ email: newEmail }, { onSuccess: showSent });
	}

	function chooseAnother() {
		answer.reset();
		startOver();
	}

	return (
		<>
			<Notice
				icon="mail"
				title="Check both inboxes"
				message="Each has its own code. You can leave the app and come back."
			/>
			<CodeInput
				control={form.control}
				name="currentCode"
				label="Code from your current email"
				hint={`Sent to ${asTyped(currentEmail)}`}
			/>
			<CodeInput
				control={form.control}
				name="newCode"
				label="Code from your new email"
				hint={`Sent to ${asTyped(newEmail)}`}
				onSubmitEditing={submit}
			/>
			<Failure error={answer.error?.code === 'wrong_code' ? null : (answer.error ?? request.error)} />
			<Button busy={answer.isPending} onPress={submit}>
				Change my email
			</Button>
			<View className="flex-row flex-wrap justify-center">
				<Button variant="ghost" busy={request.isPending} onPress={sendAgain}>
					Send again
				</Button>
				<Button variant="ghost" onPress={chooseAnother}>
					Use another email
				</Button>
			</View>
		</>
	);
}
