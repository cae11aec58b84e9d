import { KeepClear } from '@/components/ui/keep-clear';
import { HeaderHeightContext } from 'expo-router/react-navigation';
import { use } from 'react';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';
import { KeyboardAvoidingView, View } from '@/components/ui/elements';
import { Glow } from '@/components/ui/glow';
import { Scroller } from '@/components/ui/scroller';
import { cn } from '@/lib/cn';

const COLUMN = 'w-full max-w-column self-center';

/**
 * A scrolling page in a readable column, with a `header` and `footer` that stay put above the keyboard.
 * `edges` names the safe areas, top or bottom, that no navigation bar already covers. Forms are `roomy`.
 * `sky` carries a Seascape's colour up behind the status bar.
 */
export function Screen({ header, footer, edges = [], glow, sky, roomy, scrollProps, className, children }) {
	const headerHeight = use(HeaderHeightContext);
	const { top } = useSafeAreaInsets();
	return (
		<KeyboardAvoidingView
			behavior="padding"
			keyboardVerticalOffset={edges.includes('top') ? 0 : headerHeight}
			className="flex-1 bg-background"
		>
			{glow && <Glow />}
			{sky && <View className="bg-glow" style={{ height: top }} />}
			<SafeAreaView edges={['left', 'right', ...edges]} style={{ flex: 1 }}>
				{header && <View className={COLUMN}>{header}</View>}
				<Scroller
					className={cn(COLUMN, 'grow', roomy ? 'gap-5 p-5' : 'gap-4 p-4', className)}
					{...scrollProps}
				>
					{children}
				</Scroller>
				{footer && (
					<KeepClear className="border-t border-border">
						<View className={cn(COLUMN, 'gap-2 py-3', roomy ? 'px-5' : 'px-4')}>{footer}</View>
					</KeepClear>
				)}
			</SafeAreaView>
		</KeyboardAvoidingView>
	);
}
