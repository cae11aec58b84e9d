import { inHerEnglish } from '@/services/english';
import { Children, useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { liveProps } from '@/components/ui/aria';
import { Text, View } from '@/components/ui/elements';

const wordsIn = (children) =>
	Children.toArray(children)
		.map((child) => (typeof child === 'object' ? wordsIn(child.props.children) : child))
		.join('');

/** iOS has no live regions. As one would, this says each change, and an alert or a status when it appears. */
function useVoiceOver(message, role) {
	const said = useRef(role === 'alert' || role === 'status' ? null : message);
	useEffect(() => {
		if (Platform.OS === 'ios' && message && message !== said.current)
			AccessibilityInfo.announceForAccessibility(message);
		said.current = message;
	}, [message]);
}

export function LiveText(props) {
	useVoiceOver(wordsIn(props.children), props.role);
	return <Text {...liveProps(props['aria-live'] ?? 'assertive')} {...props} />;
}

/** A group that a screen reader says when it changes. `message` is what it says on iOS. */
export function Live({ message, role, ...props }) {
	useVoiceOver(inHerEnglish(message), role);
	return (
		<View role={role} aria-live={role === 'alert' ? 'assertive' : 'polite'} collapsable={false} {...props} />
	);
}
