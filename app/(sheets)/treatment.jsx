import { useLocalSearchParams } from 'expo-router';
import TreatmentSheet from '@/components/treatments/TreatmentSheet';

export default function TreatmentRoute() {
	const { id } = useLocalSearchParams();
	return <TreatmentSheet id={id} />;
}
