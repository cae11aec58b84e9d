/** A vocabulary table as the `{ value, label }` options that choice controls take. A scale's values are numbers. */
export const optionsOf = (words) =>
	Object.entries(words).map(([key, label]) => ({ value: /^\d+$/.test(key) ? Number(key) : key, label }));
