import { router } from 'expo-router';
import { HubTile } from '@/components/ui/tile';
import { useRecords } from '@/hooks/diary/useRecords';
import { useToday } from '@/hooks/useClock';

export default function TreatmentsTile() {
	const today = useToday();
	const current = (useRecords('treatments') ?? []).filter(({ stopDate }) => !stopDate || stopDate >= today);
	return (
		<HubTile
			wide
			title="Treatments"
			status={current.length > 1 ? `${current.length} at the moment` : current[0]?.name}
			detail="Before and since, in plain words"
			tone="treatment"
			art="lighthouse"
			onPress={() => router.navigate('/more/treatments')}
		/>
	);
}
