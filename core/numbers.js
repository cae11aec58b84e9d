export const sumOf = (values) => values.reduce((sum, value) => sum + value, 0);

/** NaN when there are no values. */
export const meanOf = (values) => sumOf(values) / values.length;

/** `least` wins if the bounds cross. */
export const clamp = (value, least, most) => Math.max(least, Math.min(value, most));

export const toTenths = (value) => Math.round(value * 10) / 10;
