import { View } from '@/components/ui/elements';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { goBack } from '@/lib/goBack';

/** The frame of a route that slides up over the tabs. The tick appears when there is an `onSave`. */
export function Sheet({
	title,
	subtitle,
	onClose = () => goBack(),
	onSave,
	saveLabel = 'Save and close',
	canSave = true,
	...props
}) {
	const header = (
		<View className="flex-row items-center px-3 py-2">
			<IconButton icon="x-circle" label="Close" size={28} color="foreground" onPress={onClose} />
			<View className="flex-1">
				<Text variant="barTitle">{title}</Text>
				{subtitle ? <Text variant="barCaption">{subtitle}</Text> : null}
			</View>
			{onSave ? (
				<IconButton icon="check-circle" label={saveLabel} size={28} disabled={!canSave} onPress={onSave} />
			) : (
				<View className="w-11" />
			)}
		</View>
	);
	return <Screen header={header} edges={['top', 'bottom']} roomy className="pt-2" {...props} />;
}
