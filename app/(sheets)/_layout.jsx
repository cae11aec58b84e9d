import { Stack } from 'expo-router';
import { useSheetOptions } from '@/hooks/useSheetOptions';

export default function SheetsLayout() {
	return <Stack screenOptions={useSheetOptions()} />;
}
