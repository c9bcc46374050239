import { activity } from './activity';
import { analytics } from './analytics';
import { catalog } from './catalog';
import { common } from './common';
import { connect } from './connect';
import { dashboard } from './dashboard';
import { device } from './device';
import { dns } from './dns';
import { errors } from './errors';
import { forms } from './forms';
import { health } from './health';
import { paywall } from './paywall';
import { permissions } from './permissions';
import { purge } from './purge';
import { settings } from './settings';
import { zones } from './zones';
import { zoneSettings } from './zoneSettings';
import { accountNamespaces } from './items/account';
import { domainNamespaces } from './items/domain';
import { networkingNamespaces } from './items/networking';
import { performanceNamespaces } from './items/performance';
import { ruleNamespaces } from './items/rules';
import { securityNamespaces } from './items/security';
import { sharedItemNamespaces } from './items/shared';
import { storageNamespaces } from './items/storage';
import { trafficNamespaces } from './items/traffic';
import { workersNamespaces } from './items/workers';
import { zeroTrustNamespaces } from './items/zeroTrust';

export const en = {
  activity,
  analytics,
  catalog,
  common,
  connect,
  dashboard,
  device,
  dns,
  errors,
  forms,
  health,
  paywall,
  permissions,
  purge,
  settings,
  zones,
  zoneSettings,
  ...accountNamespaces,
  ...domainNamespaces,
  ...networkingNamespaces,
  ...performanceNamespaces,
  ...ruleNamespaces,
  ...securityNamespaces,
  ...sharedItemNamespaces,
  ...storageNamespaces,
  ...trafficNamespaces,
  ...workersNamespaces,
  ...zeroTrustNamespaces,
};
