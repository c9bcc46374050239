import { createRouteApp, type ProviderContext } from '../../http/context';
import { sendResult } from '../../http/envelope';
import { requireItem } from '../../http/errors';
import { sendPage } from '../../http/pagination';
import { parsePatchBody } from '../../http/patchBody';
import { parseBody } from '../../http/validation';
import { requirePermission } from '../../middleware/authorization';
import { requirePlan } from '../../middleware/requirePlan';
import { generateId } from '../../state/ids';
import { removeListItem } from '../../state/removeListItem';
import { getTimestamp } from '../../state/timestamps';
import { hasPlan } from '../../state/zones';
import {
  createHealthCheck,
  healthChecks,
  healthCheckSchema,
  type HealthCheck,
} from './healthCheckFixtures';

const CHECKS_PATH = '/zones/:zoneId/healthchecks';
const CHECK_PATH = `${CHECKS_PATH}/:checkId`;

const requireRead = requirePermission('Health Checks Read');
const requireWrite = requirePermission('Health Checks Write');

function getChecks({ var: { state, zone } }: ProviderContext): HealthCheck[] {
  return healthChecks.get(state, zone.id);
}

function requireCheck(context: ProviderContext): HealthCheck {
  return requireItem(getChecks(context), context.req.param('checkId') ?? '');
}

function createBodySchema(context: ProviderContext): typeof healthCheckSchema {
  const otherChecks = getChecks(context).filter(({ id }) => id !== context.req.param('checkId'));
  return healthCheckSchema
    .refine(({ name }) => !otherChecks.some(check => check.name === name), {
      path: ['name'],
      error: 'A health check with this name already exists',
    })
    .refine(
      fields =>
        !fields.check_regions?.includes('ALL_REGIONS') || hasPlan(context.var.zone, 'enterprise'),
      {
        path: ['check_regions'],
        error: 'Checking from all regions requires an Enterprise plan',
      },
    );
}

export const healthCheckRoutes = createRouteApp();

healthCheckRoutes.use(`${CHECKS_PATH}/*`, requirePlan('pro'));

healthCheckRoutes.get(CHECKS_PATH, requireRead, context =>
  sendPage(context, getChecks(context), {
    minPageSize: 5,
    maxPageSize: 1000,
    hasTotalPages: false,
  }),
);

healthCheckRoutes.get(CHECK_PATH, requireRead, context =>
  sendResult(context, requireCheck(context)),
);

healthCheckRoutes.post(CHECKS_PATH, requireWrite, async context => {
  const fields = await parseBody(context, createBodySchema(context));
  const check = createHealthCheck(generateId(context.var.state), fields);
  getChecks(context).push(check);
  return sendResult(context, check);
});

healthCheckRoutes.patch(CHECK_PATH, requireWrite, async context => {
  const check = requireCheck(context);
  const fields = await parsePatchBody(context, createBodySchema(context));
  if (fields.suspended === !check.suspended) {
    check.status = fields.suspended ? 'suspended' : 'unknown';
  }
  return sendResult(context, Object.assign(check, fields, { modified_on: getTimestamp() }));
});

healthCheckRoutes.delete(CHECK_PATH, requireWrite, context => {
  const check = requireCheck(context);
  removeListItem(getChecks(context), check);
  return sendResult(context, { id: check.id });
});
