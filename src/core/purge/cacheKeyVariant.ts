import { URL } from 'whatwg-url-minimum';

import { normalizeHostname } from '../network/hostname';
import type { RuleDefinition } from '../rules/rule';
import { removeInvisibleCharacters } from '../text/invisibleCharacters';

/** Returns a language tag such as `de` or `pt-BR`, or `null` for anything else. */
export function normalizeLanguage(input: string): string | null {
  const text = removeInvisibleCharacters(input).trim().replace(/_/g, '-');
  return /^[a-z]{2,3}(-[a-z\d]{2,8})*$/i.test(text)
    ? text.replace(/^\w+/, language => language.toLowerCase())
    : null;
}

/** Returns the value that a browser sends in `Origin` for the site `input`, or `null`. */
export function normalizeOrigin(input: string): string | null {
  const text = removeInvisibleCharacters(input).trim();
  const url = URL.parse(text.includes('://') ? text : `https://${text}`);
  return url !== null && /^https?:$/.test(url.protocol) && normalizeHostname(url.hostname) !== null
    ? url.origin
    : null;
}

/** Whether `rule` adds more than the URL to the cache key, so that a plain URL purge can miss. */
export function setsCustomCacheKey({ enabled, action_parameters }: RuleDefinition): boolean {
  const { cache_by_device_type, custom_key } = action_parameters?.cache_key ?? {};
  const { cookie, header, user } = custom_key ?? {};
  const fieldNames = [cookie, header].flatMap(part => [
    ...(part?.include ?? []),
    ...(part?.check_presence ?? []),
  ]);
  const keyParts = [
    cache_by_device_type,
    ...Object.values(user ?? {}),
    ...Object.keys(header?.contains ?? {}),
    ...fieldNames,
  ];
  return enabled !== false && keyParts.some(Boolean);
}
