import {
  DEVICE_TYPES,
  type CacheKeyVariant,
  type PurgeRequest,
} from '../../core/purge/purgeRequest';
import { encodePath, type ProviderClient } from './client';

interface FileWithHeaders {
  url: string;
  /** JSON serialization omits the `undefined` ones. */
  headers: Record<string, string | undefined>;
}

// 30 URLs for every device type make 90 entries, within the provider's limit of 100.
function toFilesWithHeaders(urls: readonly string[], variant: CacheKeyVariant): FileWithHeaders[] {
  const deviceTypes = variant.deviceType === 'all' ? DEVICE_TYPES : [variant.deviceType];
  return urls.flatMap(url =>
    deviceTypes.map(deviceType => ({
      url,
      headers: {
        'CF-Device-Type': deviceType,
        'CF-IPCountry': variant.country,
        'Accept-Language': variant.language,
        Origin: variant.origin,
      },
    })),
  );
}

function createRequestBody({ mode, targets, variant }: PurgeRequest): object {
  if (mode === 'everything') {
    return { purge_everything: true };
  }
  return { [mode]: mode === 'files' && variant ? toFilesWithHeaders(targets, variant) : targets };
}

/** Resolves when the provider accepts `request`, whether or not any cached content matches it. */
export async function purgeCache(
  client: ProviderClient,
  zoneId: string,
  request: PurgeRequest,
): Promise<void> {
  const operation = request.isInvalidation ? 'invalidate_cache' : 'purge_cache';
  await client.post(encodePath`/zones/${zoneId}/${operation}`, createRequestBody(request));
}
