import TrendsTile from '@/components/more/TrendsTile';
import { router } from 'expo-router';
import AppointmentTile from '@/components/more/AppointmentTile';
import CourseTile from '@/components/more/CourseTile';
import GuidesTile from '@/components/more/GuidesTile';
import LibraryTile from '@/components/more/LibraryTile';
import PeriodsTile from '@/components/more/PeriodsTile';
import TreatmentsTile from '@/components/more/TreatmentsTile';
import { View } from '@/components/ui/elements';
import { ActionRow, List } from '@/components/ui/list';
import { Screen } from '@/components/ui/screen';
import { TileRow } from '@/components/ui/tile';
import { useHasPlus } from '@/hooks/diary/useUser';
import { useReportList } from '@/hooks/reports/useReportList';

const open = (page) => () => router.navigate(`/more/${page}`);

export default function MoreScreen() {
	const reportCount = useReportList()?.filter(({ status }) => status === 'ready').length;
	const hasPlus = useHasPlus();
	return (
		<Screen className="pt-1">
			<View className="gap-2">
				<TileRow>
					<TreatmentsTile />
					<CourseTile />
					<AppointmentTile />
					<LibraryTile />
					<TrendsTile />
					<GuidesTile />
					<PeriodsTile />
				</TileRow>
				<List>
					<ActionRow
						icon="file-text"
						title="Reports"
						detail="One page for your doctor"
						value={reportCount > 0 && `${reportCount} made`}
						onPress={open('reports')}
					/>
					<ActionRow
						icon="star"
						title="Plan"
						detail="Your plan and purchases"
						value={hasPlus ? 'Plus' : 'Free'}
						onPress={open('plan')}
					/>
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
