import { catalog } from './catalog';
import { common } from './common';
import { connect } from './connect';
import { dashboard } from './dashboard';
import { errors } from './errors';
import { forms } from './forms';
import { securityNamespaces } from './items/security';
import { permissions } from './permissions';
import { zones } from './zones';

export const en = {
  catalog,
  common,
  connect,
  dashboard,
  errors,
  forms,
  permissions,
  zones,
  ...securityNamespaces,
};
