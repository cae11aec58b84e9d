// Sizes are in points.
const PAPERS = { A4: { width: 595, height: 842 }, Letter: { width: 612, height: 792 } };

// From Unicode CLDR's paper sizes.
const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export const paperFor = (region) => PAPERS[LETTER_REGIONS.includes(region) ? 'Letter' : 'A4'];

const MARGIN = 28;

/** The page's measurements, shared by its styles and by the check that it fits. It suits both papers. */
export const PAGE = {
	margin: MARGIN,
	width: PAPERS.A4.width - 2 * MARGIN,
	height: PAPERS.Letter.height - 2 * MARGIN,
	type: 10,
	line: 12,
	titleLine: 21,
	padding: 3,
	rule: 0.75,
	boxRule: 1.5,
	gap: 6,
	titleColumn: 150,
	labelColumn: 98,
	rowNameColumn: 110,
	numberColumn: 16,
	figureColumn: 86,
	detailColumn: 126,
	stripColumn: 206,
	strip: 12,
	stripStep: 2.25,
	stripMargin: 1.5,
};

export const PAPER_TONES = { blank: '#fff', pale: '#c8c8c8', mid: '#808080', solid: '#000' };
