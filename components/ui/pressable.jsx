import { Pressable as NativePressable } from '@/components/ui/elements';
import { admitTap } from '@/lib/admitTap';
import { inHerEnglish } from '@/services/english';

/** What every control is made from. A double tap acts once, unless the control is `repeatable`, as a stepper is. */
export function Pressable({ onPress, repeatable = false, ...props }) {
	function press(event) {
		if (admitTap(event, repeatable)) return onPress(event);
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
