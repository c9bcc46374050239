import type { WorkspaceItem } from '../shared';
import { accessApplicationsItem } from './accessApplications';
import { accessPoliciesItem } from './accessPolicies';
import { accessUsersItem } from './accessUsers';
import { devicesItem } from './devices';
import { gatewayRulesItem } from './gatewayRules';
import { serviceTokensItem } from './serviceTokens';

export const zeroTrustItems: WorkspaceItem[] = [
  accessApplicationsItem,
  accessPoliciesItem,
  serviceTokensItem,
  accessUsersItem,
  gatewayRulesItem,
  devicesItem,
];
