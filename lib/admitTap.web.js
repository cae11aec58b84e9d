import { DOUBLE_TAP } from '@/constants/doubleTap';

const { ms, radius } = DOUBLE_TAP;

const shield = document.body.appendChild(document.createElement('div'));
shield.style.cssText = `position: fixed; z-index: 9999; margin: ${-radius}px; padding: ${radius}px;
	border-radius: 50%; cursor: pointer; pointer-events: auto; touch-action: manipulation`;
shield.hidden = true;
// Otherwise the second tap would take the focus, or select a word.
shield.onmousedown = (event) => event.preventDefault();

// A browser presses a button again and again while Enter is held down.
document.addEventListener('keydown', (event) => {
	if (event.repeat && event.key === 'Enter' && event.target.tagName === 'BUTTON') event.preventDefault();
});

let countdown = null;

/**
 * Lays an unseen disc under her finger for a moment, which takes the second half of a double tap.
 * So any press that reaches a control may act. A key press has no `detail`, and needs no disc.
 */
export function admitTap(event, isRepeatable) {
	const { clientX, clientY, detail } = event?.nativeEvent ?? {};
	countdown?.cancel();
	shield.hidden = !detail || isRepeatable;
	if (shield.hidden) return true;

	Object.assign(shield.style, { left: `${clientX}px`, top: `${clientY}px` });
	// Unlike a timer, an animation starts with the next frame, so a slow redraw does not use up its time.
	countdown = shield.animate(null, { delay: ms });
	countdown.onfinish = () => (shield.hidden = true);
	return true;
}
