import { useMemo } from 'react';

import { getProxyStatuses, type ZoneDns } from '../../core/purge/proxyStatus';
import type { PurgeRequest } from '../../core/purge/purgeRequest';
import { setsCustomCacheKey } from '../../core/purge/cacheKeyVariant';
import type { Zone } from '../../core/zone/zone';
import { useOptionalProviderQuery, useZoneScope, type QueryResult } from '../../hooks';
import { getTranslator } from '../../i18n';
import { dnsRecordsQuery } from '../../store/dns/dnsRecordsQuery';
import { rulesetQueries } from '../../store/rulesets/rulesetQueries';
import { zoneSettingQuery } from '../../store/zoneSettings/zoneSettingQuery';

const t = getTranslator('purge');

interface CacheConditions {
  zoneDns: ZoneDns;
  /** The zone-wide reasons why the purge may have no effect. */
  warnings: string[];
  queries: QueryResult[];
}

/** Reads what decides whether a purge has an effect. A read that is denied or fails adds nothing. */
export function useCacheConditions(
  zone: Zone,
  { mode, variant }: Pick<PurgeRequest, 'mode' | 'variant'>,
): CacheConditions {
  const scope = useZoneScope(zone);
  const dnsRecords = useOptionalProviderQuery(dnsRecordsQuery, scope);
  const cacheRules = useOptionalProviderQuery(rulesetQueries.http_request_cache_settings, scope);
  const developmentMode = useOptionalProviderQuery(zoneSettingQuery, {
    ...scope,
    settingId: 'development_mode',
  });
  // A host that the first pages lack may be on a later one.
  const allRecords = dnsRecords.isPartial ? undefined : dnsRecords.data;
  const zoneDns = useMemo(
    () => ({
      zoneName: zone.name,
      proxyStatuses: allRecords && getProxyStatuses(allRecords),
    }),
    [allRecords, zone.name],
  );
  const hasCustomCacheKey = cacheRules.data?.rules.some(setsCustomCacheKey) ?? false;
  const warnings = [
    zone.paused && t('warnings.paused'),
    zone.status !== 'active' && zone.status !== 'unknown' && t('warnings.notActive'),
    developmentMode.data?.value === 'on' && t('warnings.developmentMode'),
    hasCustomCacheKey && mode === 'files' && !variant && t('warnings.customCacheKey'),
  ].filter(warning => warning !== false);
  return { zoneDns, warnings, queries: [dnsRecords, cacheRules, developmentMode] };
}
