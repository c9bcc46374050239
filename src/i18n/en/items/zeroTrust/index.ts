import { accessApplications } from './accessApplications';
import { accessPolicies } from './accessPolicies';
import { accessUsers } from './accessUsers';
import { enrolledDevices } from './enrolledDevices';
import { gatewayRules } from './gatewayRules';
import { serviceTokens } from './serviceTokens';
import { zeroTrust } from './zeroTrust';

export const zeroTrustNamespaces = {
  accessApplications,
  accessPolicies,
  accessUsers,
  enrolledDevices,
  gatewayRules,
  serviceTokens,
  zeroTrust,
};
