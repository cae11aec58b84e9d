import { Stack } from 'expo-router';
import PageHeader from '@/components/shell/PageHeader';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { goBack } from '@/lib/goBack';

// A link straight to a page still has More behind it.
export const unstable_settings = { anchor: 'index' };

const header = ({ options, route }) => (
	<PageHeader options={options} onBack={route.name === 'index' ? null : () => goBack('/more')} />
);

export default function MoreLayout() {
	const animation = useReducedMotion() ? 'fade' : 'default';
	return (
		<Stack screenOptions={{ header, animation }}>
			<Stack.Screen name="index" options={{ title: 'More' }} />
		</Stack>
	);
}
