import { defineRuleScreens } from '../shared/ruleItem';
import { firewallForm } from './form';
import { firewallProduct } from './product';

export const firewallScreens = defineRuleScreens(firewallProduct, firewallForm);
