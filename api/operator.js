export const fetchOperator = (client) => client({ method: 'GET', url: '/operator' });
