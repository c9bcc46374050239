import type { WorkspaceItem } from '../shared';
import { cacheForm } from './cache/form';
import { cacheProduct } from './cache/product';
import { firewallScreens } from './firewall';
import { originForm } from './origin/form';
import { originProduct } from './origin/product';
import { pageRuleForm } from './pageRules/form';
import { pageRuleProduct } from './pageRules/product';
import { rateLimitForm } from './rateLimits/form';
import { rateLimitProduct } from './rateLimits/product';
import { redirectForm } from './redirects/form';
import { redirectProduct } from './redirects/product';
import { defineRuleItem, defineRuleScreens } from './shared/ruleItem';
import { transformRulesItem } from './transforms';

export const ruleItems: WorkspaceItem[] = [
  defineRuleItem('waf-custom-rules', 'security', firewallScreens),
  defineRuleItem(
    'rate-limiting-rules',
    'security',
    defineRuleScreens(rateLimitProduct, rateLimitForm),
  ),
  defineRuleItem('cache-rules', 'performance', defineRuleScreens(cacheProduct, cacheForm)),
  defineRuleItem('redirect-rules', 'traffic', defineRuleScreens(redirectProduct, redirectForm)),
  transformRulesItem,
  defineRuleItem('origin-rules', 'traffic', defineRuleScreens(originProduct, originForm)),
  {
    ...defineRuleItem('page-rules', 'traffic', defineRuleScreens(pageRuleProduct, pageRuleForm)),
    needsUserToken: true,
  },
];
