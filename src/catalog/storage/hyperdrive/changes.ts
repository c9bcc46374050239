import type { AccountScope } from '../../../core/scope/providerScope';
import { getTranslator } from '../../../i18n';
import type { ProviderClient } from '../../../services/provider/client';
import {
  getHyperdriveConfig,
  updateHyperdriveConfig,
  type HyperdriveConfig,
  type HyperdrivePatch,
  type HyperdriveTarget,
} from '../../../services/provider/hyperdriveConfigs';
import type { Change } from '../../../store/changes/change';
import { hyperdriveConfigQuery, hyperdriveConfigsQuery } from './queries';

const t = getTranslator('hyperdrive');

export interface HyperdrivePageProps {
  scope: AccountScope;
  config: HyperdriveConfig;
}

export function buildHyperdriveChange(
  { scope, config }: HyperdrivePageProps,
  operation: 'update' | 'restart' | 'delete',
  sendRequest: (client: ProviderClient, target: HyperdriveTarget) => Promise<unknown>,
): Change {
  return {
    scope,
    permission: 'hyperdrive.edit',
    summary: t(`activity.${operation}`, { name: config.name }),
    invalidates:
      operation === 'delete'
        ? [hyperdriveConfigsQuery]
        : [hyperdriveConfigsQuery, hyperdriveConfigQuery],
    sendRequest: client => sendRequest(client, { ...scope, configId: config.id }),
  };
}

/** `createPatch` receives a fresh copy of the configuration. */
export function buildHyperdriveUpdate(
  props: HyperdrivePageProps,
  createPatch: (config: HyperdriveConfig) => HyperdrivePatch,
): Change {
  return buildHyperdriveChange(props, 'update', async (client, target) =>
    updateHyperdriveConfig(client, target, createPatch(await getHyperdriveConfig(client, target))),
  );
}
