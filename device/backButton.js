/** Only Android has a back button. */
export const onBackButton = () => () => {};
