import { View } from '@/components/ui/elements';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { inkOf, useTone } from '@/lib/theme';

/** A few words and an icon, in their subject's colour. */
export function ToneLabel({ icon, tone = 'primary', children }) {
	return (
		<View className="flex-row items-center gap-1.5">
			{icon && <Icon name={icon} size={17} color={inkOf(tone)} />}
			<Text variant="strong" tone={tone} className="shrink">
				{children}
			</Text>
		</View>
	);
}

/** A ToneLabel on a pill of its tint. */
export function Badge({ tone = 'primary', ...label }) {
	const { tint } = useTone(tone);
	return (
		<View className="max-w-full self-start rounded-2xl px-3 py-1" style={{ backgroundColor: tint }}>
			<ToneLabel tone={tone} {...label} />
		</View>
	);
}
