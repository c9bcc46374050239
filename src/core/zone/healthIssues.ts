import type { Zone } from './zone';

export type HealthIssue =
  | 'pending'
  | 'moved'
  | 'unfinished'
  | 'deleted'
  | 'paused'
  | 'sslOff'
  | 'sslFlexible'
  | 'developmentMode';

function getStatusIssue({ status, nameServers }: Zone): HealthIssue | undefined {
  switch (status) {
    case 'pending':
    case 'moved':
      // A partial zone has no name servers to set; a TXT record verifies it.
      return nameServers.length > 0 ? status : 'unfinished';
    case 'initializing':
      return 'unfinished';
    case 'deleted':
      return status;
    default:
      return undefined;
  }
}

/** Returns the issues in descending order of severity. An unknown setting is not an issue. */
export function listHealthIssues(
  zone: Zone,
  { sslMode, developmentMode }: { sslMode?: string; developmentMode?: string },
): HealthIssue[] {
  const issues: (HealthIssue | undefined | false)[] = [
    getStatusIssue(zone),
    zone.paused && 'paused',
    sslMode === 'off' && 'sslOff',
    sslMode === 'flexible' && 'sslFlexible',
    developmentMode === 'on' && 'developmentMode',
  ];
  return issues.filter(issue => typeof issue === 'string');
}
