export const storageNamespaces = {};
