import { LinearGradient } from 'expo-linear-gradient';
import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { View } from '@/components/ui/elements';
import { IconButton } from '@/components/ui/icon-button';
import { PaletteScope } from '@/components/ui/palette-scope';
import { Text } from '@/components/ui/text';
import { useClosingWhenStale } from '@/hooks/guides/useClosingWhenStale';
import { goBack } from '@/lib/goBack';
import { PALETTE } from '@/lib/palette';
import { useColors } from '@/lib/theme';

/** A guide's page, dim in both themes and amber with the night screen. The way out is at the top. */
export default function GuideFrame({ title, exitLabel, children }) {
	const palette = useColors() === PALETTE.late ? 'late' : 'dusk';
	const isFocused = useIsFocused();
	const { glow, background } = PALETTE[palette];
	useClosingWhenStale();

	// By day, the toast for what she just logged would glare on the dim page.
	useEffect(() => {
		if (palette === 'dusk') Toast.hide();
	}, [palette]);

	return (
		<PaletteScope name={palette} className="flex-1">
			{isFocused && <StatusBar style="light" />}
			<LinearGradient colors={[glow, background]} style={StyleSheet.absoluteFill} />
			<SafeAreaView style={{ flex: 1 }}>
				<View className="w-full max-w-column flex-1 self-center">
					<View className="flex-row items-center py-2 pl-3 pr-14">
						<IconButton
							icon="x-circle"
							size={28}
							color="muted-foreground"
							label={exitLabel}
							onPress={() => goBack()}
						/>
						<Text variant="barTitle" className="flex-1 text-muted-foreground">
							{title}
						</Text>
					</View>
					{children}
				</View>
			</SafeAreaView>
		</PaletteScope>
	);
}
