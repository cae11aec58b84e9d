export const syncTransport = (client) => ({
	pull: (since) => client({ method: 'GET', url: '/sync', params: { since } }),
	push: (upload) => client({ method: 'POST', url: '/sync', data: upload }),
});
