import { router } from 'expo-router';
import { View } from 'react-native';
import LibraryTile from '@/components/more/LibraryTile';
import PeriodsTile from '@/components/more/PeriodsTile';
import TreatmentsTile from '@/components/more/TreatmentsTile';
import { ActionRow, List } from '@/components/ui/list';
import { Screen } from '@/components/ui/screen';
import { TileRow } from '@/components/ui/tile';
import { useHasPlus } from '@/hooks/diary/useUser';
import { useReportList } from '@/hooks/reports/useReportList';
import { dayWithYear } from '@/lib/format';

const open = (page) => () => router.navigate(`/more/${page}`);

function ReportsRow() {
	const latest = useReportList()?.find(({ status }) => status === 'ready');
	const detail = latest ? `Your latest runs to ${dayWithYear(latest.rangeEnd)}` : 'One page for your doctor';
	return <ActionRow icon="file-text" title="Reports" detail={detail} onPress={open('reports')} />;
}

function PlanRow() {
	const detail = useHasPlus() ? 'Plus, and your purchases' : 'Free, and what Plus adds';
	return <ActionRow icon="star" title="Plan" detail={detail} onPress={open('plan')} />;
}

export default function MoreScreen() {
	return (
		<Screen className="pt-1">
			<View className="gap-2">
				<TileRow>
					<TreatmentsTile />
					<PeriodsTile />
					<LibraryTile />
				</TileRow>
				<List>
					<ReportsRow />
					<PlanRow />
					<ActionRow
						icon="settings"
						title="Settings"
						detail="Symptoms, reminders and your data"
						onPress={open('settings')}
					/>
				</List>
			</View>
		</Screen>
	);
}
