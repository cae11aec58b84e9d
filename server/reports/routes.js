export async function reportsRoutes() {}
