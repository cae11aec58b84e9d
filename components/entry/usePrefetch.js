// A phone's bundle holds every route.
export const usePrefetch = () => {};
