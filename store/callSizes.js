// A quarter of a call's time-out, which leaves room for the signal to fade.
const AIM_MS = 5000;
const MOST_GROWTH = 8;

/** In characters. Each `first` takes a few seconds at 40 kbit/s, where pages arrive compressed. */
export const UPLOAD_SIZES = { first: 16_000, most: 250_000 };
export const PAGE_SIZES = { first: 128_000, most: 1_000_000 };

/** Sizes the calls of one round of sync. It starts small, and follows the speed of each call that is `timed`. */
export function createCallSizer({ first, most }, now) {
	let size = first;
	return {
		next: () => size,
		async timed(call) {
			const start = now();
			const reply = await call();
			const growth = Math.min(AIM_MS / Math.max(now() - start, 1), MOST_GROWTH);
			size = Math.round(Math.min(Math.max(size * growth, first), most));
			return reply;
		},
	};
}
