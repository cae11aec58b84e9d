export const chatStandIn = () => ({ services: {}, controls: {} });
