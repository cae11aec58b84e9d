export async function chatRoutes() {}
