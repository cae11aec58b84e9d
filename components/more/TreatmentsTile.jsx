import { doseTitle } from '@evenkeel/core/treatments/doseWords';
import { isOngoing } from '@evenkeel/core/treatments/events';
import { router } from 'expo-router';
import { HubTile } from '@/components/ui/tile';
import { useRecords } from '@/hooks/diary/useRecords';
import { useDueDoses } from '@/hooks/doses/useDoses';
import { useToday } from '@/hooks/useClock';

export default function TreatmentsTile() {
	const today = useToday();
	const current = (useRecords('treatments') ?? []).filter((treatment) => isOngoing(treatment, today));
	const doses = useDueDoses(today)?.doses ?? [];
	const [next, after] = new Set(doses.filter(({ record }) => !record).map(doseTitle));
	const taking = current.length > 1 ? `${current.length} at the moment` : current[0]?.name;
	return (
		<HubTile
			wide
			title="Treatments"
			status={next ?? (doses.length > 0 ? 'Nothing more due today' : taking)}
			detail={after ?? 'Doses, reminders, and whether it helps'}
			tone="treatment"
			art="lighthouse"
			onPress={() => router.navigate('/more/treatments')}
		/>
	);
}
