// The kinds of card on Today, from the top. Nothing that a quick log can bring about sits above its buttons,
// so they stay under her thumb.
const ORDER = [
	'safety',
	'checkIn',
	'unfinished',
	'due',
	'checkedIn',
	'quickLog',
	'headsUp',
	'tonight',
	'timely',
	'week',
	'ongoing',
	'offer',
];

// The kinds that can wait. Every other kind always shows.
const EXTRAS = ['timely', 'ongoing', 'offer'];

/** Whether a card sits under everything that is urgent or that she logs with. */
export const isUnderQuickLog = ({ kind }) => ORDER.indexOf(kind) > ORDER.indexOf('quickLog');

export const MOST_EXTRAS = 2;

/**
 * Today's one rule. Of the `{ id, kind }` cards that have something to say, it gives the ids to show, in order,
 * and those `waiting` behind "Show more". An offer shows one at a time, and never beside a safety card.
 */
export function arrangeCards(cards, { hasCheckedIn = false } = {}) {
	const hasSafetyCard = cards.some(({ kind }) => kind === 'safety');
	const ordered = inOrder(cards, { hasCheckedIn });
	const offer = hasSafetyCard ? null : ordered.find(({ kind }) => kind === 'offer');
	const extras = ordered.filter(({ kind }) => EXTRAS.includes(kind));
	const chosen = extras.filter((card) => card.kind !== 'offer' || card === offer).slice(0, MOST_EXTRAS);
	const waiting = extras.filter((card) => !chosen.includes(card)).map(({ id }) => id);
	return { shown: ordered.map(({ id }) => id).filter((id) => !waiting.includes(id)), waiting };
}

/** Cards by what matters now. A finished check-in gives way to what is still to do. */
export function inOrder(cards, { hasCheckedIn }) {
	function rankOf({ id, kind }) {
		if (!ORDER.includes(kind)) throw new Error(`Today's card "${id}" has an unknown kind, "${kind}".`);
		return ORDER.indexOf(kind === 'checkIn' && hasCheckedIn ? 'checkedIn' : kind);
	}
	return [...cards].sort((a, b) => rankOf(a) - rankOf(b));
}
