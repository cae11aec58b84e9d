import { useLocalSearchParams } from 'expo-router';
import PreviewSheet from '@/components/reports/PreviewSheet';

export default function ReportRoute() {
	const { id, earlier } = useLocalSearchParams();
	return <PreviewSheet id={id} isEarlier={Boolean(earlier)} />;
}
