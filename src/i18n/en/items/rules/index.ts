import { ruleActions } from './ruleActions';
import { ruleConditions } from './ruleConditions';
import { ruleProducts } from './ruleProducts';
import { rules } from './rules';

export const ruleNamespaces = { rules, ruleActions, ruleConditions, ruleProducts };
