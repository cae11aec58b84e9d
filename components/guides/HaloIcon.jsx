import { useWindowDimensions } from 'react-native';
import Halo from '@/components/guides/Halo';
import { Icon } from '@/components/ui/icon';

export default function HaloIcon({ name }) {
	const { height } = useWindowDimensions();
	return (
		<Halo size={Math.min(168, height * 0.2)}>
			<Icon name={name} size={44} color="foreground" />
		</Halo>
	);
}
