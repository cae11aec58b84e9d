import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { AccessibilityInfo, Platform } from 'react-native';

const STRENGTHS = {
	in: ImpactFeedbackStyle.Medium,
	out: ImpactFeedbackStyle.Light,
	end: ImpactFeedbackStyle.Heavy,
};

/** A touch that she can follow with her eyes shut: 'in', 'out' or 'end'. A phone with no motor goes without. */
export const touchCue = (kind) => impactAsync(STRENGTHS[kind]).catch(() => {});

/** Android and the web read out a live region by themselves. iOS has none, and must be told. */
export function spokenCue(words) {
	if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(words);
}
