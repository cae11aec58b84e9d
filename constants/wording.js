export const NOT_RECORDED = 'Not recorded';
