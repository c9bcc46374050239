export const domainNamespaces = {};
