import Constants from 'expo-constants';
import HealthLinkFields from '@/components/moment/HealthLinkFields';
import ReminderFields from '@/components/moment/ReminderFields';
import WidgetHelp from '@/components/moment/WidgetHelp';
import AccountSection from '@/components/settings/AccountSection';
import AssistantSection from '@/components/settings/AssistantSection';
import DataSection from '@/components/settings/DataSection';
import DiarySection from '@/components/settings/DiarySection';
import PrivacySection from '@/components/settings/PrivacySection';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';

export default function SettingsScreen() {
	return (
		<Screen className="gap-6">
			<DiarySection />
			<ReminderFields />
			<HealthLinkFields />
			<WidgetHelp />
			<AssistantSection />
			<PrivacySection />
			<DataSection />
			<AccountSection />
			<Text variant="caption" className="text-center">
				Evenkeel {Constants.expoConfig.version}
			</Text>
		</Screen>
	);
}
