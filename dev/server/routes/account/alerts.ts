import { createRouteApp } from '../../http/context';
import { sendResult } from '../../http/envelope';
import { sendPage } from '../../http/pagination';
import { parseBody } from '../../http/validation';
import { requirePermission } from '../../middleware/authorization';
import { generateId } from '../../state/ids';
import { getTimestamp } from '../../state/timestamps';
import {
  ALERT_TYPES_BY_PRODUCT,
  alertPolicies,
  alertPolicySchema,
  createSentAlert,
  sentAlerts,
} from './alertFixtures';

const ALERTING_PATH = '/accounts/:accountId/alerting/v3';
const POLICIES_PATH = `${ALERTING_PATH}/policies`;
const POLICY_PATH = `${POLICIES_PATH}/:policyId`;
const ALERT_TYPES = Object.values(ALERT_TYPES_BY_PRODUCT).flat();

const bodySchema = alertPolicySchema.superRefine((policy, context) => {
  const alertType = ALERT_TYPES.find(({ type }) => type === policy.alert_type);
  if (alertType === undefined) {
    context.addIssue({ code: 'custom', path: ['alert_type'], message: 'Invalid alert type' });
  } else if (
    alertType.filter_options?.some(
      ({ Key, Range }) => Range.startsWith('1') && !policy.filters[Key]?.length,
    )
  ) {
    context.addIssue({
      code: 'custom',
      path: ['filters'],
      message: 'A required filter is missing',
    });
  }
});

const requireRead = requirePermission('Notifications Read', 'Account Settings Read');
const requireWrite = requirePermission('Notifications Write', 'Account Settings Write');

export const alertRoutes = createRouteApp();

alertRoutes.get(`${ALERTING_PATH}/available_alerts`, requireRead, context =>
  sendResult(context, ALERT_TYPES_BY_PRODUCT),
);

alertRoutes.get(`${ALERTING_PATH}/history`, requireRead, context =>
  sendPage(context, sentAlerts.list(context), {
    minPageSize: 5,
    maxPageSize: 1000,
    hasTotalPages: false,
  }),
);

alertRoutes.get(POLICIES_PATH, requireRead, context =>
  sendResult(context, alertPolicies.list(context)),
);

alertRoutes.get(POLICY_PATH, requireRead, context =>
  sendResult(context, alertPolicies.require(context)),
);

alertRoutes.post(POLICIES_PATH, requireWrite, async context => {
  const fields = await parseBody(context, bodySchema);
  const id = generateId(context.var.state);
  alertPolicies
    .list(context)
    .push({ ...fields, id, created: getTimestamp(), modified: getTimestamp() });
  return sendResult(context, { id });
});

alertRoutes.put(POLICY_PATH, requireWrite, async context => {
  const fields = await parseBody(context, bodySchema);
  const { id, created } = alertPolicies.require(context);
  alertPolicies.replace(context, { ...fields, id, created, modified: getTimestamp() });
  return sendResult(context, { id });
});

alertRoutes.delete(POLICY_PATH, requireWrite, context => {
  alertPolicies.remove(context);
  return sendResult(context, undefined);
});

alertRoutes.post(`${POLICY_PATH}/test`, requireWrite, context => {
  sentAlerts
    .list(context)
    .unshift(
      createSentAlert(
        generateId(context.var.state),
        alertPolicies.require(context),
        'This is a test alert.',
      ),
    );
  return sendResult(context, undefined);
});
