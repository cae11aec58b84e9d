import { Button } from '@/components/ui/button';
import { View } from '@/components/ui/elements';
import { Screen } from '@/components/ui/screen';
import { useHasLargeText } from '@/lib/theme';

/** A page that ends in two buttons. With large text they scroll with it, or they would leave no room to read. */
export default function DecisionScreen({
	confirmLabel,
	cancelLabel = 'Cancel',
	onConfirm,
	onCancel,
	children,
	...props
}) {
	const hasLargeText = useHasLargeText();
	const buttons = (
		<View className="flex-row flex-wrap gap-2">
			{onCancel && (
				<Button variant="outline" className="grow" onPress={onCancel}>
					{cancelLabel}
				</Button>
			)}
			<Button className="grow-[3]" disabled={!onConfirm} onPress={() => onConfirm()}>
				{confirmLabel}
			</Button>
		</View>
	);
	return (
		<Screen footer={!hasLargeText && buttons} {...props}>
			{children}
			{hasLargeText && buttons}
		</Screen>
	);
}
