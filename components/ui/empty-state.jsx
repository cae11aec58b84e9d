import { TileArt } from '@/components/ui/art/tile-art';
import { View } from '@/components/ui/elements';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

/** Says why there is nothing to show. Its children are the next step. */
export function EmptyState({ icon, title, message, children }) {
	return (
		<View className="gap-3 px-4 py-10">
			<View className="h-[104px] w-[104px] items-center self-center overflow-hidden rounded-full bg-accent pt-[26px]">
				<TileArt name={null} tone="primary" isSmall />
				<Icon name={icon} size={36} />
			</View>
			<Text variant="title" className="text-center">
				{title}
			</Text>
			<Text variant="muted" className="mb-2 text-center">
				{message}
			</Text>
			{children}
		</View>
	);
}
