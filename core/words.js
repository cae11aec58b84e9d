/** "1 day", "2 days". */
export const counted = (count, one, many = `${one}s`) => `${count} ${count === 1 ? one : many}`;

/** "a", "a and b", "a, b and c". */
export const listed = (words) =>
	words.length > 1 ? `${words.slice(0, -1).join(', ')} and ${words.at(-1)}` : words.join('');

export const capitalised = (text) => text.charAt(0).toUpperCase() + text.slice(1);

/** "today", "23 days ago", "7 months ago", "3 years ago". It rounds down, so that 12 months means a full year. */
export function timeAgo(days) {
	const months = Math.floor((days * 12) / 365);
	if (months >= 24) return `${Math.floor(months / 12)} years ago`;
	if (months >= 6) return `${months} months ago`;
	return ['today', 'yesterday'][Math.max(days, 0)] ?? `${days} days ago`;
}
