import Feather from '@expo/vector-icons/Feather';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import Curtain from '@/components/night/Curtain';
import RootStack from '@/components/shell/RootStack';
import SignedInShell from '@/components/shell/SignedInShell';
import TroubleScreen from '@/components/shell/TroubleScreen';
import { PaletteScope } from '@/components/ui/palette-scope';
import { Toaster } from '@/components/ui/toaster';
import { AccountContext } from '@/hooks/account/useAccount';
import { useSession } from '@/hooks/account/useSession';
import { useSessionStart } from '@/hooks/account/useSessionStart';
import { useIsCurtained, useNightScreen } from '@/hooks/night/useNightScreen';
import { useBrowserBars } from '@/hooks/useBrowserBars';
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
	const { account, error } = useSession();
	if (error) return <TroubleScreen error={error} retry={resumeSession} />;
	if (!account) return <RootStack place="welcome" />;
	return (
		<AccountContext key={account.diary.userId} value={account}>
			<SignedInShell />
		</AccountContext>
	);
}

function NavigationTheme({ children }) {
	const colors = useColors();
	useBrowserBars(colors.background);
	return <ThemeProvider value={navigationTheme(colors)}>{children}</ThemeProvider>;
}

/** What the router shows in place of the whole shell when a screen throws. */
export function ErrorBoundary(props) {
	return (
		<PaletteScope className="flex-1">
			<TroubleScreen {...props} />
		</PaletteScope>
	);
}

export default function AppShell() {
	const [hasFonts, fontError] = useFonts(FONT_FILES);
	const isReady = !useSession().isStarting && Boolean(hasFonts || fontError);
	// Until her diary says whether it is night, the app stays as dark as its splash.
	const isDim = useNightScreen().isShown || !isReady;
	const isCurtained = useIsCurtained();
	useTickingClock();
	useSessionStart();

	return (
		<QueryClientProvider client={queryClient}>
			<PaletteScope name={isDim ? 'late' : null} className="flex-1 bg-background">
				<StatusBar style={isDim ? 'light' : 'auto'} />
				<NavigationTheme>{isReady && <SessionGate />}</NavigationTheme>
				<Toaster />
				{isCurtained && <Curtain />}
			</PaletteScope>
		</QueryClientProvider>
	);
}
