import { z } from 'zod';

import { createRouteApp, type ProviderContext } from '../../http/context';
import { sendResult } from '../../http/envelope';
import { ApiError, requireItem } from '../../http/errors';
import { sendPage } from '../../http/pagination';
import { parseBody } from '../../http/validation';
import { requirePermission } from '../../middleware/authorization';
import { generateId } from '../../state/ids';
import { removeListItem } from '../../state/removeListItem';
import {
  accountMembers,
  getResourceGroups,
  MEMBER_ROLES,
  type StoredMember,
} from './memberFixtures';

const MEMBERS_PATH = '/accounts/:accountId/members';
const MEMBER_PATH = `${MEMBERS_PATH}/:memberId`;
const PAGE_OPTIONS = { minPageSize: 5, maxPageSize: 50, hasTotalPages: false };

const referencesSchema = z.array(z.object({ id: z.string() })).min(1);
const policiesSchema = z
  .array(
    z.looseObject({
      access: z.enum(['allow', 'deny']),
      permission_groups: referencesSchema,
      resource_groups: referencesSchema,
    }),
  )
  .min(1);

function listMembers({ var: { state, account } }: ProviderContext): StoredMember[] {
  return accountMembers.get(state, account.id);
}

function requireMember(context: ProviderContext): StoredMember {
  return requireItem(listMembers(context), context.req.param('memberId') ?? '');
}

function resolvePolicies(
  { var: { state, account } }: ProviderContext,
  policies: z.infer<typeof policiesSchema>,
): StoredMember['policies'] {
  const groups = getResourceGroups(state, account.id);
  return policies.map(policy => ({
    ...policy,
    id: generateId(state),
    permission_groups: policy.permission_groups.map(({ id }) => requireItem(MEMBER_ROLES, id)),
    resource_groups: policy.resource_groups.map(({ id }) => requireItem(groups, id)),
  }));
}

const requireRead = requirePermission('Account Settings Read');
const requireWrite = requirePermission('Account Settings Write');

export const memberRoutes = createRouteApp();

memberRoutes.get('/accounts/:accountId/iam/permission_groups', requireRead, context =>
  sendPage(context, MEMBER_ROLES, PAGE_OPTIONS),
);

memberRoutes.get('/accounts/:accountId/iam/resource_groups', requireRead, context =>
  sendResult(context, getResourceGroups(context.var.state, context.var.account.id)),
);

memberRoutes.get(MEMBERS_PATH, requireRead, context =>
  sendPage(context, listMembers(context), PAGE_OPTIONS),
);

memberRoutes.get(MEMBER_PATH, requireRead, context => sendResult(context, requireMember(context)));

memberRoutes.post(MEMBERS_PATH, requireWrite, async context => {
  const { email, policies } = await parseBody(
    context,
    z.object({ email: z.email().max(90), policies: policiesSchema }),
  );
  if (listMembers(context).some(existing => existing.email === email)) {
    throw new ApiError(400, {
      code: 1001,
      message: 'Account member already exists',
      source: { pointer: '/email' },
    });
  }
  const member: StoredMember = {
    id: generateId(context.var.state),
    email,
    status: 'pending',
    user: { email, two_factor_authentication_enabled: false },
    policies: resolvePolicies(context, policies),
  };
  listMembers(context).push(member);
  return sendResult(context, member);
});

memberRoutes.put(MEMBER_PATH, requireWrite, async context => {
  const { policies } = await parseBody(context, z.strictObject({ policies: policiesSchema }));
  return sendResult(
    context,
    Object.assign(requireMember(context), {
      roles: undefined,
      policies: resolvePolicies(context, policies),
    }),
  );
});

memberRoutes.delete(MEMBER_PATH, requireWrite, context => {
  const member = requireMember(context);
  removeListItem(listMembers(context), member);
  return sendResult(context, { id: member.id });
});
