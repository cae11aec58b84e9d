import Constants from 'expo-constants';
import NightFields from '@/components/night/NightFields';
import ReminderFields from '@/components/reminders/ReminderFields';
import AccountSection from '@/components/settings/AccountSection';
import AssistantSection from '@/components/settings/AssistantSection';
import DataSection from '@/components/settings/DataSection';
import DiarySection from '@/components/settings/DiarySection';
import PrivacySection from '@/components/settings/PrivacySection';
import HealthLinkFields from '@/components/sleep/HealthLinkFields';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import WidgetHelp from '@/components/widget/WidgetHelp';

export default function SettingsScreen() {
	return (
		<Screen className="gap-6">
			<DiarySection />
			<ReminderFields />
			<NightFields />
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
