import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

const STRENGTHS = {
	in: ImpactFeedbackStyle.Medium,
	out: ImpactFeedbackStyle.Light,
	end: ImpactFeedbackStyle.Heavy,
};

/** A touch that she can follow with her eyes shut: 'in', 'out' or 'end'. A phone with no motor goes without. */
export const touchCue = (kind) => impactAsync(STRENGTHS[kind]).catch(() => {});
