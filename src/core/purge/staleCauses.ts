import { getTargetHostnames, splitTarget, type PurgeRequest } from './purgeRequest';
import { parsePurgeTargets } from './parsePurgeTargets';

/** A reason why old content can outlast an accepted purge. */
interface StaleCause {
  code:
    | 'invalidation'
    | 'browserCache'
    | 'cacheKey'
    | 'otherHostname'
    | 'linkedFiles'
    | 'rewrittenPath'
    | 'otherHost'
    | 'missingTag'
    | 'originCache';
  /** The purge that addresses the cause. */
  nextRequest?: PurgeRequest;
}

const PURGE_EVERYTHING: PurgeRequest = { mode: 'everything', targets: [] };

/** A home page is left out, because its prefix is the whole site. */
function toPrefixes(request: PurgeRequest, zoneName: string): string[] {
  const lines = request.targets
    .map(splitTarget)
    .filter(({ path }) => path !== '/')
    .map(({ hostname, port, path }) => `"${hostname}${port}${path}"`);
  return parsePurgeTargets({
    mode: 'prefixes',
    inputText: lines.join('\n'),
    zoneName,
    allowedHostnames: getTargetHostnames(request),
  }).targets;
}

/** Swaps the apex and `www` in `urls`, and returns the results that `urls` lacks. */
function toOtherHostnameUrls(urls: readonly string[], zoneName: string): string[] {
  const hostnames = [zoneName, `www.${zoneName}`];
  return urls
    .flatMap(url => {
      const { hostname } = splitTarget(url);
      return hostnames.includes(hostname)
        ? hostnames.map(other => url.replace(hostname, other))
        : [];
    })
    .filter(url => !urls.includes(url));
}

function listModeCauses(request: PurgeRequest, zoneName: string): StaleCause[] {
  const hostRequest: PurgeRequest = { mode: 'hosts', targets: getTargetHostnames(request) };
  switch (request.mode) {
    case 'files': {
      const otherUrls = toOtherHostnameUrls(request.targets, zoneName);
      const causes: Required<StaleCause>[] = [
        {
          code: 'cacheKey',
          nextRequest: { mode: 'prefixes', targets: toPrefixes(request, zoneName) },
        },
        {
          code: 'otherHostname',
          nextRequest: { mode: 'files', targets: otherUrls, variant: request.variant },
        },
        { code: 'linkedFiles', nextRequest: hostRequest },
      ];
      return causes.filter(({ nextRequest }) => nextRequest.targets.length > 0);
    }
    case 'prefixes':
      return [{ code: 'rewrittenPath', nextRequest: hostRequest }];
    case 'hosts':
      return [{ code: 'otherHost', nextRequest: PURGE_EVERYTHING }];
    case 'tags':
      return [{ code: 'missingTag', nextRequest: PURGE_EVERYTHING }];
    case 'everything':
      return [];
  }
}

/** Returns the likely causes for the accepted `request`, most likely first. */
export function listStaleCauses(request: PurgeRequest, zoneName: string): StaleCause[] {
  const { isInvalidation, ...purgeRequest } = request;
  const invalidationCauses: StaleCause[] = isInvalidation
    ? [{ code: 'invalidation', nextRequest: purgeRequest }]
    : [];
  return [
    ...invalidationCauses,
    { code: 'browserCache' },
    ...listModeCauses(request, zoneName),
    { code: 'originCache' },
  ];
}
