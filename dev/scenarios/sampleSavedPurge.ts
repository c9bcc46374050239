import type { ZoneScope } from '../../src/core/scope/providerScope';
import type { SavedPurge } from '../../src/store/purge/savedPurgesSlice';

/** The sample activity holds an accepted attempt of the same request. */
export function createSampleSavedPurge({ connectionId, zoneId }: ZoneScope): SavedPurge {
  const targets = ['/', '/pricing', '/assets/app.css'].map(path => `https://example.com${path}`);
  return {
    id: 'sample-saved-purge',
    connectionId,
    zoneId,
    name: 'After deploy',
    request: { mode: 'files', targets },
  };
}
