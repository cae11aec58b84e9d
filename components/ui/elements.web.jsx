// A screen has hundreds of these. Styled by classes, they need little of what react-native-web does for each,
// so they are plain elements. The props that they name and leave unused are for phones.
import '@/components/ui/elements.css';

export { View as MeasuredView } from 'react-native';

export function View({ className = '', accessible, collapsable, ...props }) {
	return <div className={`view ${className}`} {...props} />;
}

/** A browser makes room for its keyboard itself. */
export const KeyboardAvoidingView = ({ behavior, keyboardVerticalOffset, ...props }) => <View {...props} />;

export function Text({ className = '', allowFontScaling, maxFontSizeMultiplier, selectable, ...props }) {
	const Element = props.role === 'heading' ? `h${props['aria-level'] ?? 1}` : 'span';
	// Only her own writing may run right to left, and not a sentence of ours that begins with a name of hers.
	return <Element dir={selectable ? 'auto' : undefined} className={`words ${className}`} {...props} />;
}

/** Any control is a button underneath, so the browser presses it on Enter and Space. */
export function Pressable({
	className = '',
	onPress,
	accessible,
	accessibilityHint,
	accessibilityLargeContentTitle,
	accessibilityShowsLargeContentViewer,
	...props
}) {
	const Element = props.role ? 'button' : 'div';
	return <Element className={`view pressable ${className}`} {...props} onClick={onPress} />;
}
