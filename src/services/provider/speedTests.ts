import { encodePath, listAllPages, type ListOptions, type ProviderClient } from './client';

export interface TestRegion {
  value: string;
  label?: string | null;
}

export type SpeedMetric = 'lcp' | 'fcp' | 'tbt' | 'cls' | 'si' | 'tti' | 'ttfb';

/** Metrics are in milliseconds, except `cls`, which has no unit. */
export interface SpeedReport extends Partial<Record<SpeedMetric, number | null>> {
  state?: string;
  /** From 0 to 100. */
  performanceScore?: number | null;
  error?: { code?: string } | null;
}

export interface SpeedTest {
  id: string;
  date?: string | null;
  mobileReport?: SpeedReport | null;
  desktopReport?: SpeedReport | null;
}

export interface TestedPage {
  /** A host and path, without the scheme. */
  url: string;
  region?: TestRegion | null;
  scheduleFrequency?: string | null;
  /** Newest first. */
  tests?: SpeedTest[] | null;
}

/** The provider keeps a separate history for each region of a page. */
export interface TestTarget {
  url: string;
  region: string;
}

export interface SpeedTestAvailability {
  quota?: { plan?: string; remainingTests?: number } | null;
  regions?: TestRegion[] | null;
  regionsPerPlan?: Partial<Record<string, TestRegion[]>> | null;
}

export const DEFAULT_TEST_REGION = 'us-central1';

function getTestsPath(zoneId: string, url: string): string {
  return encodePath`/zones/${zoneId}/speed_api/pages/${url}/tests`;
}

export async function listTestedPages(
  client: ProviderClient,
  zoneId: string,
): Promise<TestedPage[]> {
  return (
    (await client.get<TestedPage[] | null>(encodePath`/zones/${zoneId}/speed_api/pages`)) ?? []
  );
}

export function listSpeedTests(
  client: ProviderClient,
  zoneId: string,
  { url, region }: TestTarget,
  options?: ListOptions<SpeedTest>,
): Promise<SpeedTest[]> {
  return listAllPages(client, getTestsPath(zoneId, url), {
    ...options,
    pageSize: 50,
    query: { region },
  });
}

export function getSpeedTest(
  client: ProviderClient,
  zoneId: string,
  url: string,
  testId: string,
): Promise<SpeedTest> {
  return client.get(getTestsPath(zoneId, url) + encodePath`/${testId}`);
}

export function getSpeedTestAvailability(
  client: ProviderClient,
  zoneId: string,
): Promise<SpeedTestAvailability> {
  return client.get(encodePath`/zones/${zoneId}/speed_api/availabilities`);
}

export function createSpeedTest(
  client: ProviderClient,
  zoneId: string,
  { url, region }: TestTarget,
): Promise<SpeedTest> {
  return client.post(getTestsPath(zoneId, url), { region });
}
