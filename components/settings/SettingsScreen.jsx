import Constants from 'expo-constants';
import AccountSection from '@/components/settings/AccountSection';
import AssistantSection from '@/components/settings/AssistantSection';
import DataSection from '@/components/settings/DataSection';
import DiarySection from '@/components/settings/DiarySection';
import RoutineSection from '@/components/settings/RoutineSection';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';

export default function SettingsScreen() {
	return (
		<Screen className="gap-6">
			<DiarySection />
			<RoutineSection />
			<AssistantSection />
			<DataSection />
			<AccountSection />
			<Text variant="caption" className="text-center">
				Evenkeel {Constants.expoConfig.version}
			</Text>
		</Screen>
	);
}
