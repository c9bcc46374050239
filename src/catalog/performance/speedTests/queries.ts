import type { ZoneScope } from '../../../core/scope/providerScope';
import {
  getSpeedTest,
  getSpeedTestAvailability,
  listSpeedTests,
  listTestedPages,
  type SpeedTest,
  type TestTarget,
} from '../../../services/provider/speedTests';
import { defineProviderQuery } from '../../../store/queries/defineProviderQuery';

export const testedPagesQuery = defineProviderQuery({
  name: 'speedTestedPages',
  permission: 'zoneSettings.read',
  fetch: (client, { zoneId }: ZoneScope) => listTestedPages(client, zoneId),
});

export const testHistoryQuery = defineProviderQuery<ZoneScope & TestTarget, SpeedTest[]>({
  name: 'speedTestHistory',
  permission: 'zoneSettings.read',
  fetch: (client, { zoneId, url, region }, options) =>
    listSpeedTests(client, zoneId, { url, region }, options),
});

export const speedTestQuery = defineProviderQuery({
  name: 'speedTest',
  permission: 'zoneSettings.read',
  fetch: (client, { zoneId, url, testId }: ZoneScope & { url: string; testId: string }) =>
    getSpeedTest(client, zoneId, url, testId),
});

export const testAvailabilityQuery = defineProviderQuery({
  name: 'speedTestAvailability',
  permission: 'zoneSettings.read',
  fetch: (client, { zoneId }: ZoneScope) => getSpeedTestAvailability(client, zoneId),
});
