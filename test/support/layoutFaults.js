/** Runs in the page. Names each text or control that is cut off, or that sticks out sideways from what holds it. */
export function layoutFaults() {
	const SLACK = 1.5;
	const CONTROLS = 'input, textarea, [role=button], [role=radio], [role=checkbox], [role=tab]';

	function faultOf(box, holder) {
		// A line's box is taller than its letters.
		const slackY = Math.min(box.height / 4, 8);
		let scrolls = false;
		for (let element = holder; element; element = element.parentElement) {
			const { display, overflowY } = window.getComputedStyle(element);
			const frame = element.getBoundingClientRect();
			const clips = overflowY !== 'visible';
			if (display === 'inline' || (frame.width === 0 && !clips)) continue;
			if (box.left < frame.left - SLACK || box.right > frame.right + SLACK) {
				const isPainted = window.getComputedStyle(element).backgroundColor !== 'rgba(0, 0, 0, 0)';
				if (clips || isPainted || element === holder) return 'Sticks out sideways';
			}
			scrolls ||= overflowY === 'auto' || overflowY === 'scroll';
			if (clips && !scrolls && (box.top < frame.top - slackY || box.bottom > frame.bottom + slackY))
				return 'Cut off';
		}
		return null;
	}

	function wordBoxes(node) {
		const range = document.createRange();
		return [...node.data.matchAll(/\S+/g)].flatMap(({ 0: word, index }) => {
			range.setStart(node, index);
			range.setEnd(node, index + word.length);
			return [...range.getClientRects()];
		});
	}

	const things = [...document.querySelectorAll(CONTROLS)].map((control) => ({
		name: control.getAttribute('aria-label') ?? control.textContent,
		boxes: [...control.getClientRects()],
		holder: control.parentElement,
	}));
	const texts = document.createTreeWalker(document.body, window.NodeFilter.SHOW_TEXT);
	while (texts.nextNode()) {
		const node = texts.currentNode;
		things.push({ name: node.data, boxes: wordBoxes(node), holder: node.parentElement });
	}

	return things
		.filter(({ holder }) => holder.checkVisibility({ opacityProperty: true, visibilityProperty: true }))
		.flatMap(({ name, boxes, holder }) => {
			const fault = boxes.map((box) => faultOf(box, holder)).find(Boolean);
			return fault ? `${fault}: ${name.slice(0, 80)}` : [];
		});
}
