export const stem = (word) =>
	word.length > 4 ? word.replace(/(ing|ed|es|e|s|y)$/, '') : word.replace(/(?<=...)s$/, '');
