/** The store that bills her: its name, and its pages where it has them. A browser belongs to neither store. */
export const appStore = { name: 'your app store' };
