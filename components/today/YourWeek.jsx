import DiaryOnItsWay from '@/components/sync/DiaryOnItsWay';
import TopPattern from '@/components/today/TopPattern';
import WeekStrip from '@/components/today/WeekStrip';
import { List } from '@/components/ui/list';
import { Section } from '@/components/ui/section';
import { useHasWholeDiary } from '@/hooks/sync/useHasWholeDiary';

export default function YourWeek({ today }) {
	if (!useHasWholeDiary()) return <DiaryOnItsWay />;
	return (
		<Section title="Your week">
			<List>
				<WeekStrip today={today} />
				<TopPattern />
			</List>
		</Section>
	);
}
