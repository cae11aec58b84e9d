import { Stack } from 'expo-router';
import PrivacySheet from '@/components/privacy/PrivacySheet';
import { useSheetOptions } from '@/hooks/useSheetOptions';

// Outside (sheets), so that she can read it before she has an account.
export default function PrivacyRoute() {
	return (
		<>
			<Stack.Screen options={useSheetOptions()} />
			<PrivacySheet />
		</>
	);
}
