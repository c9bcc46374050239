import type { ConnectionScope } from '../../core/scope/providerScope';
import { useAppSelector } from '../../hooks';
import { getTranslator } from '../../i18n';
import { formatList } from '../../i18n/format';
import { selectAccounts, selectConnectionZones } from '../../store/zones/zoneSelectors';

const t = getTranslator('resourceScopes');

const RESOURCE_KEY_PATTERN = /^com\.cloudflare\.api\.(account\.zone|account|user)\.([^.]+)$/;
const ALL_ZONES_KEY = 'com.cloudflare.api.account.zone.*';

/** Names a policy's resource `key`, narrowed to `childKeys` where it has any. */
export type FormatResourceScope = (key: string, childKeys?: readonly string[]) => string;

export function useFormatResourceScope({ connectionId }: ConnectionScope): FormatResourceScope {
  const accounts = useAppSelector(state => selectAccounts(state, connectionId));
  const zones = useAppSelector(state => selectConnectionZones(state, connectionId));

  function formatKey(key: string): string {
    const [, type, id] = RESOURCE_KEY_PATTERN.exec(key) ?? [];
    switch (type) {
      case 'account':
        return (
          accounts.find(account => account.id === id)?.name ??
          t(id === '*' ? 'allAccounts' : 'otherAccount')
        );
      case 'account.zone':
        return (
          zones.find(zone => zone.id === id)?.displayName ??
          t(id === '*' ? 'allZones' : 'otherZone')
        );
      default:
        return t(type === 'user' ? 'user' : 'other');
    }
  }

  return (key, childKeys = []) => {
    if (childKeys.includes(ALL_ZONES_KEY)) {
      return t('zonesOfAccount', { accountName: formatKey(key) });
    }
    return childKeys.length === 0 || childKeys.includes('*')
      ? formatKey(key)
      : formatList(childKeys.map(formatKey));
  };
}
