// Long texts, which a launch does not pay for. A phone holds them in its bundle, and a browser in its service worker.
export const CONTENT = {
	guides: () => import('@evenkeel/core/guides/scripts').then(({ SCRIPTS }) => SCRIPTS),
	lessons: () => import('@evenkeel/core/course/lessons').then(({ LESSON_TEXTS }) => LESSON_TEXTS),
};
