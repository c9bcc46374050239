import { z } from 'zod';

import { createRouteApp, type ProviderContext } from '../../http/context';
import { sendResult } from '../../http/envelope';
import { ApiError } from '../../http/errors';
import { sendPage } from '../../http/pagination';
import { parseBody } from '../../http/validation';
import { generateUuid } from '../../state/ids';
import {
  accessApplications,
  accessPolicies,
  createTimestamps,
  type AccessPolicy,
} from './accessFixtures';
import { requireZeroTrust } from './requireZeroTrust';

const POLICIES_PATH = '/accounts/:accountId/access/policies';
const POLICY_PATH = `${POLICIES_PATH}/:policyId`;

const rulesSchema = z.array(z.record(z.string(), z.looseObject({})));
const policySchema = z.looseObject({
  name: z.string().min(1),
  decision: z.enum(['allow', 'deny', 'non_identity', 'bypass']),
  include: rulesSchema.min(1),
  exclude: rulesSchema.default([]),
  require: rulesSchema.default([]),
});

const requireRead = requireZeroTrust('Access: Policies Read');
const requireWrite = requireZeroTrust('Access: Policies Write');

function countApplications(context: ProviderContext, policy: AccessPolicy): number {
  return accessApplications
    .list(context)
    .filter(({ policies }) => policies.some(({ id }) => id === policy.id)).length;
}

function serializePolicy(context: ProviderContext, policy: AccessPolicy): object {
  return { ...policy, reusable: true, app_count: countApplications(context, policy) };
}

export const accessPolicyRoutes = createRouteApp();

accessPolicyRoutes.get(POLICIES_PATH, requireRead, context => {
  const policies = accessPolicies.list(context).map(policy => serializePolicy(context, policy));
  return sendPage(context, policies, { maxPageSize: 1000 });
});

accessPolicyRoutes.get(POLICY_PATH, requireRead, context =>
  sendResult(context, serializePolicy(context, accessPolicies.require(context))),
);

accessPolicyRoutes.post(POLICIES_PATH, requireWrite, async context => {
  const policy = {
    ...(await parseBody(context, policySchema)),
    ...createTimestamps(generateUuid(context.var.state)),
  };
  accessPolicies.list(context).push(policy);
  return sendResult(context, serializePolicy(context, policy), { status: 201 });
});

accessPolicyRoutes.put(POLICY_PATH, requireWrite, async context => {
  const fields = await parseBody(context, policySchema);
  const { id, created_at } = accessPolicies.require(context);
  const policy = accessPolicies.replace(context, {
    ...fields,
    ...createTimestamps(id),
    created_at,
  });
  return sendResult(context, serializePolicy(context, policy));
});

accessPolicyRoutes.delete(POLICY_PATH, requireWrite, context => {
  if (countApplications(context, accessPolicies.require(context)) > 0) {
    throw new ApiError(409, {
      code: 12132,
      message: 'access.api.error.conflict: policy is in use by an application',
    });
  }
  return sendResult(context, { id: accessPolicies.remove(context).id }, { status: 202 });
});
