import { botProtection } from './botProtection';
import { ipAccessRules } from './ipAccessRules';
import { securityEvents } from './securityEvents';
import { underAttackMode } from './underAttackMode';

export const securityNamespaces = { botProtection, ipAccessRules, securityEvents, underAttackMode };
