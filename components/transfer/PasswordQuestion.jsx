import { asTyped } from '@evenkeel/core/english';
import { useState } from 'react';
import QuestionScreen from '@/components/transfer/QuestionScreen';
import { Input } from '@/components/ui/input';

export default function PasswordQuestion({ fileName, error, onAnswer, onCancel }) {
	const [password, setPassword] = useState('');
	// A password copied from an email often brings a space along.
	const unlock = password.trim() ? () => onAnswer(password.trim()) : undefined;
	return (
		<QuestionScreen
			question="This file has a password"
			hint={`Look for it where you asked for ${asTyped(fileName)}, or in the email that came with it.`}
			onContinue={unlock}
			onCancel={onCancel}
		>
			<Input
				label="Password"
				hint="It is used on this phone, and is not kept."
				error={error?.message}
				value={password}
				onChangeText={setPassword}
				onSubmitEditing={unlock}
				autoFocus
				autoCapitalize="none"
				autoComplete="off"
				autoCorrect={false}
			/>
		</QuestionScreen>
	);
}
