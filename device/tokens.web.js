// The refresh token is an httpOnly cookie, and the session token lasts only as long as the page.
const sessionTokens = new Map();

export const tokens = {
	usesCookie: true,
	read: async (userId) => ({ token: sessionTokens.get(userId) }),
	save: async (userId, { token }) => void sessionTokens.set(userId, token),
	clear: async (userId) => void sessionTokens.delete(userId),
};
