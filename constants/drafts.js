// The names under which `diary.local` keeps half-filled forms.
export const checkInDraftName = (date) => `draft:${date}`;

export const REPORT_DRAFT = 'draft:report';

export const ONBOARDING_DRAFT = 'draft:onboarding';

/** The dates whose check-ins have a draft. */
export const UNFINISHED_DATES = 'draft:dates';

export const answerDraftName = (id) => `draft:answer:${id}`;

export const lessonPlaceName = (id) => `draft:lesson:${id}`;
