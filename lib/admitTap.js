import { DOUBLE_TAP } from '@/constants/doubleTap';

let guarded = null;

/**
 * Whether a press may act. The second half of a double tap may not, whichever control is under it by then.
 * It goes by when her finger touched, so a slow redraw between the two does not let the second through.
 */
export function admitTap(event, isRepeatable) {
	const { pageX, pageY, timestamp } = event?.nativeEvent ?? {};
	const isSecondTap =
		guarded !== null &&
		timestamp - guarded.timestamp < DOUBLE_TAP.ms &&
		Math.hypot(pageX - guarded.pageX, pageY - guarded.pageY) < DOUBLE_TAP.radius;
	if (!isSecondTap) guarded = isRepeatable ? null : { pageX, pageY, timestamp };
	return !isSecondTap;
}
