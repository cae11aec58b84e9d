import Feather from '@expo/vector-icons/Feather';
import { useWindowDimensions } from 'react-native';
import Halo from '@/components/cooldown/Halo';
import { NIGHT } from '@/lib/palette';

export default function HaloIcon({ name }) {
	const { height } = useWindowDimensions();
	return (
		<Halo size={Math.min(168, height * 0.2)}>
			<Feather name={name} size={44} color={NIGHT.foreground} />
		</Halo>
	);
}
