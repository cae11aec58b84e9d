export const CODE_MINUTES = 10;

/** Whether a code that was sent at some moment can still be used `now`. */
export const isCodeLive = (sentAt, now) => now - sentAt < CODE_MINUTES * 60_000;
