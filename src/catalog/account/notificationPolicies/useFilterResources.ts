import type { Option } from '../../../components';
import type { AccountScope } from '../../../core/scope/providerScope';
import { useAccountZones, useOptionalProviderQuery, type QueryResult } from '../../../hooks';
import type { AlertType } from '../../../services/provider/notificationPolicies';
import { tunnelsQuery } from '../../networking/tunnels/queries';
import { getPickerHint } from '../../shared';
import { poolsQuery } from '../../traffic/loadBalancerPools/queries';

export const RESOURCE_FILTER_KEYS = ['zones', 'pool_id', 'tunnel_id'];

interface ResourceChoices {
  options: Option[];
  /** Why `options` has not loaded. */
  hint?: string;
}

/** The account's resources that a filter can name, by filter key. */
export type FilterResources = Partial<Record<string, ResourceChoices>>;

function toChoices(query: QueryResult<{ id: string; name: string }[]>): ResourceChoices {
  return {
    options: (query.data ?? []).map(({ id, name }) => ({ value: id, label: name })),
    hint: getPickerHint(query),
  };
}

/** Reads only the resources that a filter of `types` refers to. */
export function useFilterResources(
  scope: AccountScope,
  types: readonly AlertType[] = [],
): FilterResources {
  const getArgs = (key: string): AccountScope | null =>
    types.some(type => type.filter_options?.some(filter => filter.Key === key)) ? scope : null;
  return {
    zones: {
      options: useAccountZones(scope).map(zone => ({ value: zone.id, label: zone.displayName })),
    },
    pool_id: toChoices(useOptionalProviderQuery(poolsQuery, getArgs('pool_id'))),
    tunnel_id: toChoices(useOptionalProviderQuery(tunnelsQuery, getArgs('tunnel_id'))),
  };
}
