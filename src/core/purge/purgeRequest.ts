export const MAX_PURGE_TARGET_COUNT = 30;
export const PURGE_MODES = ['files', 'everything', 'prefixes', 'hosts', 'tags'] as const;
export const DEVICE_TYPES = ['mobile', 'tablet', 'desktop'] as const;

export type PurgeMode = (typeof PURGE_MODES)[number];
export type PurgeTargetMode = Exclude<PurgeMode, 'everything'>;

/** Selects the cached copy of a URL whose cache key includes request headers. */
export interface CacheKeyVariant {
  deviceType?: (typeof DEVICE_TYPES)[number] | 'all';
  /** ISO 3166-1 alpha-2. */
  country?: string;
  language?: string;
  origin?: string;
}

export interface PurgeOptions {
  /** Marks the content as stale instead of removing it. */
  isInvalidation?: boolean;
  /** Only for the mode `files`. */
  variant?: CacheKeyVariant;
}

/** Stored in saved purges and in the activity log, so a new field must be optional. */
export interface PurgeRequest extends PurgeOptions {
  mode: PurgeMode;
  /** Empty for the mode `everything`. */
  targets: string[];
}

/** A URL takes one entry of the request per device type, and the limit applies to the entries. */
export function getMaxTargetCount({ variant }: PurgeOptions): number {
  const entryCountPerTarget = variant?.deviceType === 'all' ? DEVICE_TYPES.length : 1;
  return Math.floor(MAX_PURGE_TARGET_COUNT / entryCountPerTarget);
}

/** Splits a parsed URL, prefix or host target. `path` excludes the query. */
export function splitTarget(target: string): { hostname: string; port: string; path: string } {
  const [, hostname = '', port = '', path = ''] =
    /^(?:https?:\/\/)?([^/:]*)(:\d+)?([^?]*)/.exec(target) ?? [];
  return { hostname, port, path };
}

export function getTargetHostnames({ mode, targets }: PurgeRequest): string[] {
  return mode === 'tags' ? [] : [...new Set(targets.map(target => splitTarget(target).hostname))];
}

/** Returns the hostnames whose every file `request` covers through a host or a root prefix. */
export function getWholeSiteHostnames({ mode, targets }: PurgeRequest): string[] {
  const rootTargets = targets.filter(target => splitTarget(target).path.length <= 1);
  return mode === 'files' ? [] : getTargetHostnames({ mode, targets: rootTargets });
}
