import { View } from '@/components/ui/elements';
import { Icon } from '@/components/ui/icon';
import { inkOf, useTone } from '@/lib/theme';

/** An icon on a circle of its subject's tint, `size` across. */
export function IconDisc({ name, tone = 'primary', size = 44 }) {
	const { tint } = useTone(tone);
	return (
		<View
			className="items-center justify-center rounded-full"
			style={{ width: size, height: size, backgroundColor: tint }}
		>
			<Icon name={name} size={Math.round(size * 0.52)} color={inkOf(tone)} />
		</View>
	);
}
