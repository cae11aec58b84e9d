import SearchNotesButton from '@/components/calendar/SearchNotesButton';
import { Tabs } from 'expo-router/js-tabs';
import { useMemo } from 'react';
import { Platform } from 'react-native';
import PageHeader from '@/components/shell/PageHeader';
import TabBar from '@/components/shell/TabBar';
import { TABS } from '@/constants/navigation';
import { RestingTabContext } from '@/hooks/diary/useStoreInView';

// A browser's Back retraces every step. A phone's visits each tab once.
const BACK_BEHAVIOR = Platform.OS === 'web' ? 'fullHistory' : 'history';

const SCREEN_OPTIONS = { header: ({ options }) => <PageHeader options={options} /> };

const HEADER_ACTIONS = { calendar: () => <SearchNotesButton /> };

const renderTabBar = (props) => <TabBar {...props} />;

// Logging on Today should not wait for a month and ninety days of patterns to be drawn out of sight.
const RESTING_TABS = ['calendar', 'patterns'];

function RestingTab({ navigation, route: { name }, children }) {
	const tab = useMemo(() => ({ navigation, name }), [navigation, name]);
	return <RestingTabContext value={tab}>{children}</RestingTabContext>;
}

const renderTab = (props) =>
	RESTING_TABS.includes(props.route.name) ? <RestingTab {...props} /> : props.children;

export default function MainTabs() {
	return (
		<Tabs
			backBehavior={BACK_BEHAVIOR}
			screenOptions={SCREEN_OPTIONS}
			screenLayout={renderTab}
			tabBar={renderTabBar}
		>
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
