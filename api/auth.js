export const requestCode = (client, data) => client({ method: 'POST', url: '/auth/code', data });

export const verifyCode = (client, data) => client({ method: 'POST', url: '/auth/verify', data });

export const closeSession = (client, { refreshToken }) =>
	client({ method: 'POST', url: '/auth/logout', data: { refreshToken }, timeout: 5000 });
