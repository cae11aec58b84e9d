export async function purchasesRoutes() {}
