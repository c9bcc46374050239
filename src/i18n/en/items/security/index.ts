import { ipAccessRules } from './ipAccessRules';

export const securityNamespaces = { ipAccessRules };
