import { useLocalSearchParams } from 'expo-router';
import TrialSheet from '@/components/trials/TrialSheet';

export default function TrialRoute() {
	return <TrialSheet id={useLocalSearchParams().id} />;
}
