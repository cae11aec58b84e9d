import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';

/** An icon on a tinted circle, `size` across. */
export function IconDisc({ name, size = 44 }) {
	return (
		<View
			className="items-center justify-center rounded-full bg-accent"
			style={{ width: size, height: size }}
		>
			<Icon name={name} size={Math.round(size * 0.46)} />
		</View>
	);
}
