import { useIsLateInView } from '@/components/ui/late-scope';
import Feather from '@expo/vector-icons/Feather';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { View } from 'react-native';
import RootStack from '@/components/shell/RootStack';
import SignedInShell from '@/components/shell/SignedInShell';
import TroubleScreen from '@/components/shell/TroubleScreen';
import { Toaster } from '@/components/ui/toaster';
import { AccountContext } from '@/hooks/account/useAccount';
import { useSession } from '@/hooks/account/useSession';
import { useSessionStart } from '@/hooks/account/useSessionStart';
import { useTickingClock } from '@/hooks/useClock';
import { FONTS } from '@/lib/palette';
import { navigationTheme, useColors } from '@/lib/theme';
import { resumeSession } from '@/services/account/startSession';
import { queryClient } from '@/services/queryClient';

const FONT_FILES = {
	...Feather.font,
	[FONTS.regular]: require('@/assets/fonts/Figtree-Regular.ttf'),
	[FONTS.strong]: require('@/assets/fonts/Figtree-SemiBold.ttf'),
};

function SessionGate() {
	const { isStarting, account, error } = useSession();
	if (isStarting) return null;
	if (error) return <TroubleScreen error={error} retry={resumeSession} />;
	if (!account) return <RootStack place="welcome" />;
	return (
		<AccountContext key={account.diary.userId} value={account}>
			<SignedInShell />
		</AccountContext>
	);
}

export default function AppShell() {
	const colors = useColors();
	const isLate = useIsLateInView();
	const [hasFonts, fontError] = useFonts(FONT_FILES);
	useTickingClock();
	useSessionStart();

	return (
		<ThemeProvider value={navigationTheme(colors)}>
			<QueryClientProvider client={queryClient}>
				<View className="flex-1 bg-background">
					<StatusBar style={isLate ? 'light' : 'auto'} />
					{(hasFonts || fontError) && <SessionGate />}
					<Toaster />
				</View>
			</QueryClientProvider>
		</ThemeProvider>
	);
}
