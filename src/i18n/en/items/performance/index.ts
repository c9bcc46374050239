export const performanceNamespaces = {};
