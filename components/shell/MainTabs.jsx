import SearchNotesButton from '@/components/calendar/SearchNotesButton';
import { Tabs } from 'expo-router/js-tabs';
import { Platform } from 'react-native';
import PageHeader from '@/components/shell/PageHeader';
import TabBar from '@/components/shell/TabBar';
import { TABS } from '@/constants/navigation';

// A browser's Back retraces every step. A phone's visits each tab once.
const BACK_BEHAVIOR = Platform.OS === 'web' ? 'fullHistory' : 'history';

const SCREEN_OPTIONS = { header: ({ options }) => <PageHeader options={options} /> };

const HEADER_ACTIONS = { calendar: () => <SearchNotesButton /> };

const renderTabBar = (props) => <TabBar {...props} />;

export default function MainTabs() {
	return (
		<Tabs backBehavior={BACK_BEHAVIOR} screenOptions={SCREEN_OPTIONS} tabBar={renderTabBar}>
			{TABS.map(({ name, title, headerShown }) => (
				<Tabs.Screen
					key={name}
					name={name}
					options={{ title, headerShown, headerRight: HEADER_ACTIONS[name] }}
				/>
			))}
		</Tabs>
	);
}
