// A page cannot hide its tab's preview.
export const switcherCover = null;
