export function usePurchaseUpkeep() {}
