import { getTranslator } from '../../../i18n';
import { formatUnknownValue, joinDetails } from '../../../i18n/format';
import type { OriginProbe, Pool, PoolOrigin } from '../../../services/provider/loadBalancerPools';
import type { Tone } from '../../../theme';
import type { ExplainedStatus } from '../../shared';
import {
  getAvailableOrigins,
  getOrigins,
  getOriginState,
  getPoolState,
  type PoolState,
} from './poolHealth';

const t = getTranslator('loadBalancerPools');
const policyLabels: Partial<Record<string, string>> = t('steeringPolicies', {
  returnObjects: true,
});

const TONES: Record<PoolState, Tone> = {
  healthy: 'success',
  degraded: 'warning',
  down: 'danger',
  disabled: 'neutral',
  unmonitored: 'accent',
  unknown: 'accent',
};

export function describePoolStatus(pool: Pool, probes: readonly OriginProbe[]): ExplainedStatus {
  const state = getPoolState(pool, probes);
  return { ...t(`poolStatuses.${state}`, { returnObjects: true }), tone: TONES[state] };
}

export function describeOriginStatus(
  origin: PoolOrigin,
  probes: readonly OriginProbe[],
): ExplainedStatus {
  const state = getOriginState(origin, probes);
  return { ...t(`originStatuses.${state}`, { returnObjects: true }), tone: TONES[state] };
}

export function formatOriginName({ name, address }: PoolOrigin): string {
  return name || address;
}

export function formatOriginCount(pool: Pool, probes: readonly OriginProbe[]): string {
  const count = getOrigins(pool).length;
  return probes.length === 0
    ? t('originCount', { count })
    : t('availableCount', { count, availableCount: getAvailableOrigins(pool, probes).length });
}

export function formatTrafficShare(percentage: number): string {
  return percentage > 0 ? t('share', { percentage }) : t('noTraffic');
}

export function formatSteeringPolicy(pool: Pool): string {
  const policy = pool.origin_steering?.policy || 'random';
  return policyLabels[policy] ?? formatUnknownValue(policy);
}

export function formatProbeResult({
  healthy,
  rtt,
  failure_reason,
  response_code: code,
}: OriginProbe): string {
  return joinDetails(
    healthy ? rtt?.replace(/(\d)(m?s)$/, '$1 $2') : failure_reason,
    code ? t('probe.responseCode', { code }) : undefined,
  );
}
