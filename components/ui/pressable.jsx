import { inHerEnglish } from '@/services/english';
import { Pressable as NativePressable } from 'react-native';
import { admitTap } from '@/lib/admitTap';

const TOGGLES = ['checkbox', 'switch'];

/** What every control is made from. A double tap acts once, unless the control is `repeatable`, as a stepper is. */
export function Pressable({ onPress, repeatable, ...props }) {
	function press(event) {
		if (admitTap(event, repeatable ?? TOGGLES.includes(props.role))) return onPress(event);
	}
	return (
		<NativePressable
			onPress={onPress && press}
			{...props}
			aria-label={inHerEnglish(props['aria-label'])}
			accessibilityHint={inHerEnglish(props.accessibilityHint)}
		/>
	);
}
