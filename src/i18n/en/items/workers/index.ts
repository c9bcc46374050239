export const workersNamespaces = {};
