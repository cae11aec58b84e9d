import Feather from '@expo/vector-icons/Feather';
import { useColors } from '@/lib/theme';

/** Decoration, hidden from screen readers. `color` is a name in the palette. */
export function Icon({ name, size = 20, color = 'primary' }) {
	return <Feather name={name} size={size} color={useColors()[color]} aria-hidden />;
}
