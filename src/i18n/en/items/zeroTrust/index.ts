export const zeroTrustNamespaces = {};
