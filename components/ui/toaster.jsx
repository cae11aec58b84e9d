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
				style={{ boxShadow: '0 4px 20px rgba(0, 0, 0, 0.22)' }}
				className="flex-row flex-wrap items-center justify-end gap-x-3 rounded-xl bg-card pl-4 dark:bg-muted"
			>
				<Icon name={isError ? 'alert-circle' : 'check'} color={isError ? 'destructive' : 'primary'} />
				<Text className="min-w-36 flex-1 py-3.5 pr-3">{text1}</Text>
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
