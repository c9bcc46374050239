import type { Status } from '../../../components';
import type { FieldValue } from '../../../core/change/fieldChanges';
import { formatHostname } from '../../../core/network/hostname';
import { parseRoutePattern } from '../../../core/workers/routePattern';
import { getTranslator } from '../../../i18n';
import type { WorkerRouteInput } from '../../../services/provider/workerRoutes';

const t = getTranslator('workerRoutes');

/** "paths that start with /api/ on example.com" */
export function formatRouteMatch(patternText: string): string {
  const pattern = parseRoutePattern(patternText);
  if (typeof pattern === 'string') {
    return patternText;
  }
  const { scheme, hostWildcard, path, hasPathWildcard } = pattern;
  const hostname = formatHostname(pattern.hostname);
  const host =
    hostWildcard === ''
      ? hostname
      : t(hostWildcard === '*' ? 'hosts.all' : 'hosts.subdomains', { hostname });
  const wildcardKind = path === '/' ? 'all' : 'prefix';
  const match = t(`matches.${hasPathWildcard ? wildcardKind : 'exact'}`, { host, path });
  return scheme === '' ? match : t('matches.scheme', { match, scheme: scheme.toUpperCase() });
}

export function formatRouteEffect({ pattern, script }: WorkerRouteInput): string {
  const match = formatRouteMatch(pattern);
  return script ? t('effects.run', { workerName: script, match }) : t('effects.bypass', { match });
}

export function getRouteStatus({ script }: WorkerRouteInput): Status {
  return script
    ? { label: t('status.active'), tone: 'success' }
    : { label: t('status.bypass'), tone: 'neutral' };
}

export function describeRoute({ pattern, script }: WorkerRouteInput): FieldValue[] {
  return [
    { label: t('fields.pattern'), value: pattern },
    { label: t('fields.worker'), value: script || t('noWorker') },
  ];
}
