import { DOUBLE_TAP } from '@/constants/doubleTap';

let shield = null;

function shieldAt(x, y) {
	const { ms, radius } = DOUBLE_TAP;
	const disc = document.body.appendChild(document.createElement('div'));
	disc.dataset.tapShield = '';
	disc.style.cssText = `position: fixed; z-index: 9999; left: ${x - radius}px; top: ${y - radius}px;
		padding: ${radius}px; border-radius: 50%; cursor: pointer; pointer-events: auto; touch-action: manipulation`;
	// Otherwise the second tap would take the focus, or select a word.
	disc.onmousedown = (event) => event.preventDefault();
	// Unlike a timer, an animation starts with the next frame, so a slow redraw does not use up its time.
	disc.animate(null, ms).onfinish = () => disc.remove();
	return disc;
}

/**
 * Lays an unseen disc under her finger for a moment, which takes the second half of a double tap.
 * So any press that reaches a control may act. A key press has no `detail`, and needs no disc.
 */
export function admitTap(event, isRepeatable) {
	const { clientX, clientY, detail } = event?.nativeEvent ?? {};
	shield?.remove();
	shield = detail && !isRepeatable ? shieldAt(clientX, clientY) : null;
	return true;
}
