import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { View } from '@/components/ui/elements';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';

/** The top of a tab or a page, from its route's `title` and `headerRight` options. */
export default function PageHeader({ options: { title, headerRight }, onBack }) {
	const { top, left, right } = useSafeAreaInsets();
	return (
		<View className="bg-background" style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}>
			<View className="min-h-16 w-full max-w-column flex-row items-center gap-1 self-center px-4 pb-1 pt-3">
				{onBack && (
					<IconButton icon="arrow-left" label="Back" size={26} className="-ml-2.5" onPress={onBack} />
				)}
				<View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
					{title ? (
						<Text variant="pageTitle" className="max-w-full">
							{title}
						</Text>
					) : null}
					{headerRight?.({})}
				</View>
			</View>
		</View>
	);
}
