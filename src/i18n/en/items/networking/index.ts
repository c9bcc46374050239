export const networkingNamespaces = {};
