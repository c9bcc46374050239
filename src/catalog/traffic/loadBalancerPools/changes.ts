import Power from 'lucide-react-native/icons/power';
import PowerOff from 'lucide-react-native/icons/power-off';

import type { ChangeConfirmation, FormChange, MergeRemoteValues } from '../../../containers';
import { ProviderRequestError, requireResource } from '../../../core/errors/providerError';
import type { AccountScope } from '../../../core/scope/providerScope';
import { getTranslator } from '../../../i18n';
import { formatOnOff } from '../../../i18n/format';
import {
  getPool,
  updatePool,
  type OriginProbe,
  type Pool,
  type PoolOrigin,
} from '../../../services/provider/loadBalancerPools';
import type { Change } from '../../../store/changes/change';
import { toFormValues, toPoolUpdate, type PoolFormValues } from './formValues';
import { getOriginKey, getOrigins, isEnabled, isOriginRequired } from './poolHealth';
import { formatOriginName } from './presentation';
import { originProbesQuery, poolsQuery } from './queries';

const t = getTranslator('loadBalancerPools');

const invalidates = [poolsQuery, originProbesQuery];

interface Toggle extends Pick<Change, 'scope' | 'sendRequest'> {
  target: 'Pool' | 'Origin';
  name: string;
  poolName: string;
  enabled: boolean;
}

function buildToggleConfirmation({
  target,
  name,
  poolName,
  enabled,
  ...change
}: Toggle): ChangeConfirmation {
  const action = `${enabled ? 'enable' : 'disable'}${target}` as const;
  return {
    title: t(`${action}.title`, { name }),
    message: t(`${action}.message`, { poolName }),
    emphasis: [poolName],
    confirmLabel: t(`${action}.action`),
    successMessage: t(`${action}.done`),
    icon: enabled ? Power : PowerOff,
    isDestructive: !enabled,
    change: {
      ...change,
      permission: 'loadBalancerPools.edit',
      summary: t(`${action}.activity`, { name, poolName }),
      fieldChanges: [{ label: name, before: formatOnOff(!enabled), after: formatOnOff(enabled) }],
      invalidates,
    },
  };
}

export function buildPoolToggleConfirmation(scope: AccountScope, pool: Pool): ChangeConfirmation {
  const enabled = !isEnabled(pool);
  return buildToggleConfirmation({
    scope,
    target: 'Pool',
    name: pool.name,
    poolName: pool.name,
    enabled,
    sendRequest: client => updatePool(client, scope.accountId, pool.id, { enabled }),
  });
}

export function buildOriginToggleConfirmation(
  scope: AccountScope,
  pool: Pool,
  origin: PoolOrigin,
  probes: readonly OriginProbe[],
): ChangeConfirmation {
  const enabled = !isEnabled(origin);
  const causesFailover = isOriginRequired(pool, origin, probes);
  const confirmation = buildToggleConfirmation({
    scope,
    target: 'Origin',
    name: formatOriginName(origin),
    poolName: pool.name,
    enabled,
    async sendRequest(client) {
      const remotePool = await getPool(client, scope.accountId, pool.id);
      const remoteOrigins = getOrigins(remotePool);
      const remoteOrigin = requireResource(
        remoteOrigins.find(candidate => getOriginKey(candidate) === getOriginKey(origin)),
      );
      // Another origin was disabled remotely, and the user has not seen the failover warning.
      if (!enabled && !causesFailover && isOriginRequired(remotePool, remoteOrigin, probes)) {
        throw new ProviderRequestError({ kind: 'conflict' });
      }
      return updatePool(client, scope.accountId, pool.id, {
        origins: remoteOrigins.map(candidate =>
          candidate === remoteOrigin ? { ...candidate, enabled } : candidate,
        ),
      });
    },
  });
  return { ...confirmation, warning: causesFailover ? t('failoverWarning') : undefined };
}

export function buildUpdateChange(
  { accountId }: AccountScope,
  { id, name }: Pick<Pool, 'id' | 'name'>,
  mergeRemoteValues: MergeRemoteValues<PoolFormValues>,
): FormChange {
  return {
    summary: t('form.activity', { name }),
    invalidates,
    async sendRequest(client) {
      const remotePool = await getPool(client, accountId, id);
      const values = mergeRemoteValues(toFormValues(remotePool));
      return updatePool(client, accountId, id, toPoolUpdate(values, remotePool));
    },
  };
}
