export const requestReport = (client, data) => client({ method: 'POST', url: '/reports', data });
