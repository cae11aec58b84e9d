export async function accountRoutes() {}
