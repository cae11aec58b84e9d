/** "1 day", "2 days". */
export const counted = (count, one, many = `${one}s`) => `${count} ${count === 1 ? one : many}`;

/** "a", "a and b", "a, b and c". */
export const listed = (words) =>
	words.length > 1 ? `${words.slice(0, -1).join(', ')} and ${words.at(-1)}` : words.join('');

export const capitalised = (text) => text.charAt(0).toUpperCase() + text.slice(1);

/** "today", "yesterday", "23 days ago". */
export const daysAgo = (days) => ['today', 'yesterday'][Math.max(days, 0)] ?? `${days} days ago`;
