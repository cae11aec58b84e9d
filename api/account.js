export const deleteAccount = (client) => client({ method: 'DELETE', url: '/account' });
