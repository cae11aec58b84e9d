// The names under which `diary.local` keeps half-filled forms.
export const checkInDraftName = (date) => `draft:${date}`;

export const REPORT_DRAFT = 'draft:report';
