export const ruleNamespaces = {};
