import { View } from '@/components/ui/elements';
import { Text } from '@/components/ui/text';

export default function ProgressBar({ label, percent }) {
	return (
		<View
			accessible
			role="progressbar"
			aria-label={label}
			aria-valuemin={0}
			aria-valuemax={100}
			aria-valuenow={percent}
			className="gap-2"
		>
			<View className="flex-row justify-between gap-3">
				<Text variant="strong" className="shrink">
					{label}
				</Text>
				<Text variant="muted">{percent}%</Text>
			</View>
			<View className="h-2 overflow-hidden rounded-full bg-border">
				<View className="h-2 rounded-full bg-primary" style={{ width: `${percent}%` }} />
			</View>
		</View>
	);
}
