/** Colours the browser's own bars, which would otherwise stay white around the night screen. */
export function tintBrowserBars(color) {
	document.querySelector('meta[name="theme-color"]')?.setAttribute('content', color);
}
