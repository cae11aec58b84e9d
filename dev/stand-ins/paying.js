export const payingStandIn = () => ({ services: {}, controls: {} });
