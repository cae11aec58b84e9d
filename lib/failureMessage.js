/** What to tell her about an error. Only messages marked `isForHer` were written to be shown. */
export const failureMessage = (error) =>
	error?.isForHer ? error.message : 'Something went wrong. Please try again.';
