import { listed } from '../../words.js';
import { PAGE } from '../paper.js';
import { rulesAt, shareStrip } from '../strips.js';

const STARTS = { periods: 'Period starts', bleeds: 'Bleed starts', courses: 'Progestogen starts' };

/** The cycle links that a first visit draws. */
export const linksDrawn = ({ purpose, findings }, most) =>
	purpose === 'first' ? findings.filter(({ kind }) => kind === 'cycle').slice(0, most.cycleLinks) : [];

/** Her cycles of the last year. They take the place of the range's own, unless it has more. */
export function cycleLines({ cycles: { lengths, sentences } }) {
	if (lengths.length === 0) return [];
	const daysOf = (cycles) => `${listed(cycles.map(({ length }) => length))} days`;
	const unsure = lengths.filter(({ isUnsure }) => isUnsure);
	const remark =
		unsure.length > 0 ? `Unlogged days could hide a period within the ${daysOf(unsure)}.` : sentences[1];
	return [{ lead: 'Cycle lengths, oldest first:', text: `${daysOf(lengths)}. ${remark}` }];
}

/** What follows her cycles: each link, over the share of cycles in which it came on each day. */
export const cycleLinkSection = ({ sentence, detail, anchor, noun, shares }) => ({
	kind: 'cycleLink',
	title: 'With her cycle',
	lines: [{ lead: `${sentence}.`, text: `${detail}.` }],
	stripHeight: 2 * PAGE.strip,
	labels: [
		{ share: anchor / shares.length, text: `${anchor} days before` },
		{ share: 1 - anchor / shares.length, text: STARTS[noun] },
	],
	bars: [...shareStrip(shares), ...rulesAt([anchor / shares.length])],
	note: 'One bar a day: the share of cycles in which it came that day, over 12 months.',
});
