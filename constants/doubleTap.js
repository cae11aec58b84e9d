// A second tap this soon and this near is the same tired finger, and not a new decision.
export const DOUBLE_TAP = { ms: 450, radius: 28 };
