import { Stack } from 'expo-router';
import PrivacySheet from '@/components/privacy/PrivacySheet';
import { SHEET_OPTIONS } from '@/constants/navigation';

// Outside (sheets), so that she can read it before she has an account.
export default function PrivacyRoute() {
	return (
		<>
			<Stack.Screen options={SHEET_OPTIONS} />
			<PrivacySheet />
		</>
	);
}
