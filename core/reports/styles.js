import { PAGE } from './paper.js';

const size = Object.fromEntries(
	Object.entries(PAGE).map(([name, points]) => [name, `${points / PAGE.type}rem`]),
);

// The margin is the body's own, which keeps a browser's address and date off the page.
// WebKit prints 1.25 pixels to the point, where the others print 1.33, so iOS gets its 10 points in pixels.
// The air around each rule grows a little into any height that is left over.
export const REPORT_STYLES = `
@page { margin: 0 }
html { font-size: ${PAGE.type}pt; -webkit-text-size-adjust: none; color-scheme: only light }
@supports (-webkit-touch-callout: none) { html { font-size: ${PAGE.type * 1.25}px } }
* { box-sizing: border-box; margin: 0; padding: 0 }
body { display: flex; flex-direction: column; width: ${size.width}; min-height: calc(${size.height} + ${size.margin});
	margin: 0 auto; padding-top: ${size.margin}; font: 1rem/${size.line} Arial, Helvetica, Roboto, sans-serif;
	color: #000; background: #fff; overflow-wrap: anywhere }
header { padding-bottom: ${size.padding} }
h1 { font-size: 1.7rem; line-height: ${size.titleLine} }
h2 { font-size: 1rem }
section { padding: ${size.padding} 0 }
footer { padding-top: ${size.padding} }
footer, .quiet { color: #444 }
.air { display: flex; flex: 1 0 ${size.rule}; align-items: center; max-height: ${size.line} }
.air::before { content: ''; flex: 1; border-top: ${size.rule} solid #999 }
.air:last-of-type { align-items: end; max-height: none }
.air:has(+ .attention), .attention + .air { visibility: hidden }
.ends { display: flex; justify-content: space-between; align-items: baseline }
.title { display: grid; grid-template-columns: ${size.titleColumn} minmax(0, 1fr); align-items: center }
.title p { text-align: right }
.opening { row-gap: ${size.padding} }
.opening + .air::before { border-color: #000 }
.text, .attention, .opening, .cycleLink { display: grid; grid-template-columns: ${size.labelColumn} minmax(0, 1fr) }
.attention { padding: ${size.padding} ${size.gap}; border: ${size.boxRule} solid #000;
	grid-template-columns: calc(${size.labelColumn} - ${size.gap} - ${size.boxRule}) minmax(0, 1fr) }
ol { padding-left: ${size.numberColumn} }
table { width: 100%; table-layout: fixed; border-spacing: 0 }
th { text-align: left; font-weight: normal }
tbody th, tbody td { border-top: ${size.rule} solid #e4e4e4 }
tbody th { padding-right: ${size.gap} }
.figures { width: ${size.figureColumn} }
.details { width: ${size.detailColumn} }
.strips { width: ${size.stripColumn} }
.row-names { width: ${size.rowNameColumn} }
.regimens th, .regimens td { vertical-align: top; padding: 0 calc(${size.gap} / 2) }
.regimens tr > :first-child { padding-left: 0 }
.regimens tr > :last-child { background: #f0f0f0; -webkit-print-color-adjust: exact; print-color-adjust: exact }
.labels { display: flex; white-space: nowrap }
.labels b { min-width: 1rem }
.cycleLink .labels b { font-weight: normal }
svg { display: block; width: 100%; margin: ${size.stripMargin} 0 }
`;
