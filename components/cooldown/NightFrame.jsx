import Feather from '@expo/vector-icons/Feather';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { vars } from 'nativewind';
import { StyleSheet, View } from 'react-native';
import { Pressable } from '@/components/ui/pressable';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Text } from '@/components/ui/text';
import { goBack } from '@/lib/goBack';
import { NIGHT } from '@/lib/palette';

const NIGHT_CLASSES = vars(NIGHT);

/** The cooldown's dim page, with the way out at the top. Inside it, colour classes take the night palette. */
export default function NightFrame({ children }) {
	return (
		<View style={NIGHT_CLASSES} className="flex-1">
			<StatusBar style="light" />
			<LinearGradient colors={[NIGHT.glow, NIGHT.background]} style={StyleSheet.absoluteFill} />
			<SafeAreaView style={{ flex: 1 }}>
				<View className="w-full max-w-column flex-1 self-center">
					<View className="flex-row items-center py-2 pl-3 pr-14">
						<Pressable
							role="button"
							aria-label="Exit cooldown"
							onPress={() => goBack()}
							className="h-11 w-11 items-center justify-center active:opacity-60"
						>
							<Feather name="x-circle" size={28} color={NIGHT['muted-foreground']} aria-hidden />
						</Pressable>
						<Text variant="barTitle" className="flex-1 text-muted-foreground">
							Cooldown
						</Text>
					</View>
					{children}
				</View>
			</SafeAreaView>
		</View>
	);
}
