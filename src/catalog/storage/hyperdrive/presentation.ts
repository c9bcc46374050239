import type { Status } from '../../../components';
import { getTranslator } from '../../../i18n';
import { formatUnknownValue } from '../../../i18n/format';
import type { HyperdriveConfig } from '../../../services/provider/hyperdriveConfigs';

const t = getTranslator('hyperdrive');

export function getOriginNetwork({ origin }: HyperdriveConfig): 'internet' | 'access' | 'vpc' {
  if (origin?.service_id) {
    return 'vpc';
  }
  return origin?.access_client_id ? 'access' : 'internet';
}

export function formatDatabaseEngine({ origin }: HyperdriveConfig): string {
  const engine = (['postgres', 'mysql'] as const).find(name => origin?.scheme?.startsWith(name));
  return engine ? t(`engines.${engine}`) : formatUnknownValue(origin?.scheme);
}

export function getCachingStatus({ caching }: HyperdriveConfig): Status {
  return caching?.disabled
    ? { label: t('status.uncached'), tone: 'neutral' }
    : { label: t('status.cached'), tone: 'success' };
}
