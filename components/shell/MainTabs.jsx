import { Tabs } from 'expo-router/js-tabs';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/ui/icon';
import { HEADER_OPTIONS } from '@/constants/navigation';
import { useColors } from '@/lib/theme';

const BAR_HEIGHT = 56;
const COLUMN_WIDTH = 640;

const TABS = [
	{ name: 'index', title: 'Today', icon: 'sun', headerShown: false },
	{ name: 'calendar', title: 'Calendar', icon: 'calendar' },
	{ name: 'patterns', title: 'Patterns', icon: 'link-2' },
	{ name: 'ask', title: 'Ask', icon: 'message-circle' },
	{ name: 'more', title: 'More', icon: 'grid', headerShown: false },
];

export default function MainTabs() {
	const colors = useColors();
	const { bottom } = useSafeAreaInsets();
	const sideRoom = Math.max(0, (useWindowDimensions().width - COLUMN_WIDTH) / 2);
	const screenOptions = {
		...HEADER_OPTIONS,
		tabBarInactiveTintColor: colors['muted-foreground'],
		tabBarLabelPosition: 'below-icon',
		tabBarLabelStyle: { fontSize: 12, lineHeight: 16 },
		tabBarStyle: { height: BAR_HEIGHT + bottom, paddingHorizontal: sideRoom },
	};
	return (
		<Tabs screenOptions={screenOptions}>
			{TABS.map(({ name, icon, ...options }) => (
				<Tabs.Screen
					key={name}
					name={name}
					options={{
						...options,
						tabBarIcon: ({ focused }) => (
							<Icon name={icon} size={23} color={focused ? 'primary' : 'muted-foreground'} />
						),
					}}
				/>
			))}
		</Tabs>
	);
}
