export const deleteAccount = (client) => client({ method: 'DELETE', url: '/account' });

export const listDevices = (client) => client({ method: 'GET', url: '/account/devices' });

/** Without an `id`, every device but this one. */
export const signOutDevices = (client, id) =>
	client({ method: 'DELETE', url: id ? `/account/devices/${id}` : '/account/devices' });

export const requestChangeCodes = (client, { email }) =>
	client({ method: 'POST', url: '/account/email/codes', data: { email } });

export const changeEmail = (client, data) => client({ method: 'POST', url: '/account/email', data });

export const sendProofs = (client, proofs) =>
	client({ method: 'POST', url: '/account/proofs', data: { proofs } });

export const sendReport = (client, data) => client({ method: 'POST', url: '/account/reports', data });
