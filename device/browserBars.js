// On a phone the app draws under the system's bars.
export const tintBrowserBars = () => {};
