import { useLocalSearchParams } from 'expo-router';
import TrendsSheet from '@/components/trends/TrendsSheet';

export default function TrendsRoute() {
	const { subject } = useLocalSearchParams();
	return <TrendsSheet subjectId={subject} />;
}
