import { View } from '@/components/ui/elements';

export function Skeleton({ cards = 3 }) {
	return (
		<View accessible role="progressbar" aria-label="Loading" className="gap-4">
			{Array.from({ length: cards }, (_, index) => (
				<View key={index} className="gap-3 rounded-xl bg-card p-4">
					<View className="h-5 w-1/2 rounded-md bg-muted" />
					<View className="h-4 rounded-md bg-muted" />
					<View className="h-4 w-3/4 rounded-md bg-muted" />
				</View>
			))}
		</View>
	);
}
