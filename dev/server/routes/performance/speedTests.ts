import { z } from 'zod';

import { createRouteApp, type ProviderContext } from '../../http/context';
import { sendResult } from '../../http/envelope';
import { ApiError, requireItem } from '../../http/errors';
import { sendPage } from '../../http/pagination';
import { parseBody, parseQuery } from '../../http/validation';
import { requirePermission } from '../../middleware/authorization';
import { generateUuid } from '../../state/ids';
import { defineCollection } from '../../state/providerState';
import { getTimestamp } from '../../state/timestamps';
import { hasPlan } from '../../state/zones';
import {
  REGION_LABELS,
  serializeRegion,
  serializeTest,
  speedTests,
  type SpeedTest,
} from './speedTestFixtures';

const API_PATH = '/zones/:zoneId/speed_api';
const TESTS_PATH = `${API_PATH}/pages/:url/tests`;
const DEFAULT_REGION = 'us-central1';
const ALL_REGIONS = Object.keys(REGION_LABELS) as SpeedTest['region'][];

const regionSchema = z.object({ region: z.enum(ALL_REGIONS).default(DEFAULT_REGION) });

/** Keyed by zone id. */
export const speedTestQuotas = defineCollection(() => ({ remainingTests: 23 }));

const requireRead = requirePermission('Zone Settings Read');

function getPageTests(context: ProviderContext): SpeedTest[] {
  const { state, zone } = context.var;
  return speedTests.get(state, zone.id).filter(({ url }) => url === context.req.param('url'));
}

export const speedTestRoutes = createRouteApp();

speedTestRoutes.get(`${API_PATH}/availabilities`, requireRead, context => {
  const { state, zone } = context.var;
  const regions = ALL_REGIONS.map(serializeRegion);
  const free = [serializeRegion(DEFAULT_REGION)];
  return sendResult(context, {
    quota: { plan: zone.plan.legacy_id, ...speedTestQuotas.get(state, zone.id) },
    regions,
    regionsPerPlan: { free, pro: regions, business: regions, enterprise: regions },
  });
});

speedTestRoutes.get(`${API_PATH}/pages`, requireRead, context => {
  const tests = speedTests.get(context.var.state, context.var.zone.id);
  const latestTests = tests.filter(
    test => test === tests.find(({ url, region }) => url === test.url && region === test.region),
  );
  return sendResult(
    context,
    latestTests.map(test => ({
      url: test.url,
      region: serializeRegion(test.region),
      tests: [serializeTest(test)],
    })),
  );
});

speedTestRoutes.get(TESTS_PATH, requireRead, context => {
  const { region } = parseQuery(context, regionSchema);
  const tests = getPageTests(context).filter(test => test.region === region);
  return sendPage(context, tests.map(serializeTest), {
    minPageSize: 5,
    maxPageSize: 50,
    hasTotalPages: false,
  });
});

speedTestRoutes.get(`${TESTS_PATH}/:testId`, requireRead, context =>
  sendResult(
    context,
    serializeTest(requireItem(getPageTests(context), context.req.param('testId'))),
  ),
);

speedTestRoutes.post(TESTS_PATH, requirePermission('Zone Settings Write'), async context => {
  const { state, zone } = context.var;
  const { region } = await parseBody(context, regionSchema);
  const url = context.req.param('url');
  const [hostname = ''] = url.split('/');
  const quota = speedTestQuotas.get(state, zone.id);
  if (!`.${hostname}`.endsWith(`.${zone.name}`)) {
    throw new ApiError(400, { code: 1001, message: 'The URL does not belong to this zone' });
  }
  if (region !== DEFAULT_REGION && !hasPlan(zone, 'pro')) {
    throw new ApiError(400, { code: 1001, message: 'This region is not available for your plan' });
  }
  if (quota.remainingTests === 0) {
    throw new ApiError(400, { code: 1001, message: 'The test quota has been reached' });
  }
  quota.remainingTests -= 1;
  const test = { id: generateUuid(state), url, region, date: getTimestamp(), mobileScore: 86 };
  speedTests.get(state, zone.id).unshift(test);
  return sendResult(context, serializeTest(test));
});
