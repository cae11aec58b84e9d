export async function clearMomentTraces() {}
