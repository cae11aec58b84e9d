export function useMomentUpkeep() {}
