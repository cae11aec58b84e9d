/** The home-screen widget is Android's. See widget.android.js. */
export const widget = {
	isAvailable: false,
	register() {},
	async redraw() {},
	offerToAdd: async () => false,
};
