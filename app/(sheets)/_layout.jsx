import { Stack } from 'expo-router';
import { SHEET_OPTIONS } from '@/constants/navigation';

export default function SheetsLayout() {
	return <Stack screenOptions={SHEET_OPTIONS} />;
}
