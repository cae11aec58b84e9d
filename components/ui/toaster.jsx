import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

// Clear of the tab bar and of a sheet's buttons.
const BOTTOM_OFFSET = 84;

function renderToast({ type, text1, isVisible, hide, props: { action } }) {
	// The library leaves a hidden toast mounted, where a screen reader would still find its Undo.
	if (!isVisible) return null;
	const isError = type === 'error';
	const act = () => {
		hide();
		action.onPress();
	};
	return (
		<View className="w-full max-w-column px-4">
			<View
				role={isError ? 'alert' : 'status'}
				className="min-h-[52px] flex-row items-center gap-3 rounded-xl border border-input bg-card pl-4"
			>
				<Icon name={isError ? 'alert-circle' : 'check'} color={isError ? 'destructive' : 'primary'} />
				<Text className="flex-1 py-3 pr-3">{text1}</Text>
				{action && (
					<Button variant="ghost" onPress={act}>
						{action.label}
					</Button>
				)}
			</View>
		</View>
	);
}

const CONFIG = { success: renderToast, error: renderToast };

export function Toaster() {
	return (
		<Toast config={CONFIG} position="bottom" bottomOffset={useSafeAreaInsets().bottom + BOTTOM_OFFSET} />
	);
}
