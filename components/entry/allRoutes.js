export const allRoutes = require.context('../../app', true, /\.jsx$/);
