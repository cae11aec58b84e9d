const GAP = 8;

/**
 * Where a toast's lower edge goes, between `ceiling` and `floor`, so that it covers none of the `zones`.
 * It stays at `current` if it can, because she may be reaching for its Undo.
 */
export function toastPlace({ zones, height, ceiling, floor, current, prefersTop }) {
	const top = ceiling + height;
	const ends = prefersTop ? [top, floor] : [floor, top];
	const between = zones.flatMap((zone) => [zone.bottom + GAP + height, zone.top - GAP]);
	const isClear = (edge) =>
		edge >= top && edge <= floor && zones.every((zone) => edge <= zone.top || edge - height >= zone.bottom);
	return [current, ...ends, ...between].find(isClear) ?? top;
}
