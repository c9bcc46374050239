export const trafficNamespaces = {};
