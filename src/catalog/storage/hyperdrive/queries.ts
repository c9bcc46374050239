import type { AccountScope } from '../../../core/scope/providerScope';
import {
  getHyperdriveConfig,
  listHyperdriveConfigs,
  type HyperdriveConfig,
  type HyperdriveTarget,
} from '../../../services/provider/hyperdriveConfigs';
import { defineProviderQuery } from '../../../store/queries/defineProviderQuery';

export const hyperdriveConfigsQuery = defineProviderQuery<AccountScope, HyperdriveConfig[]>({
  name: 'hyperdriveConfigs',
  permission: 'hyperdrive.read',
  fetch: listHyperdriveConfigs,
});

export const hyperdriveConfigQuery = defineProviderQuery<
  AccountScope & HyperdriveTarget,
  HyperdriveConfig
>({ name: 'hyperdriveConfig', permission: 'hyperdrive.read', fetch: getHyperdriveConfig });
