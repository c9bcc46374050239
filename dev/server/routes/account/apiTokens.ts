import { z } from 'zod';

import { ACCOUNT_IDS, USER_ID } from '../../fixtureIds';
import { createRouteApp, type ProviderContext } from '../../http/context';
import { sendResult } from '../../http/envelope';
import { requireItem } from '../../http/errors';
import { sendPage } from '../../http/pagination';
import { parseBody } from '../../http/validation';
import { requirePermission } from '../../middleware/authorization';
import type { PermissionName } from '../../permissionNames';
import { deriveId, generateId } from '../../state/ids';
import { defineCollection } from '../../state/providerState';
import { removeListItem } from '../../state/removeListItem';
import { getTimestamp } from '../../state/timestamps';
import { serializeToken } from '../core/tokenDetails';

const updateSchema = z.looseObject({
  name: z.string().min(1).max(120),
  status: z.enum(['active', 'disabled', 'expired']).default('active'),
  policies: z.array(z.looseObject({ effect: z.enum(['allow', 'deny']) })).min(1),
});

type StoredApiToken = z.infer<typeof updateSchema> & { id: string };

function createApiToken(
  name: string,
  permissions: PermissionName[],
  fields: Partial<StoredApiToken>,
): StoredApiToken {
  return {
    id: deriveId('apiToken', name),
    name,
    status: 'active',
    issued_on: getTimestamp({ days: -300 }),
    policies: [
      {
        id: deriveId('apiTokenPolicy', name),
        effect: 'allow',
        resources: { 'com.cloudflare.api.account.zone.*': '*' },
        permission_groups: permissions.map(permission => ({
          id: deriveId('permissionGroup', permission),
          name: permission,
        })),
      },
    ],
    ...fields,
  };
}

function createRestrictedToken(name: string, permissions: PermissionName[]): StoredApiToken {
  return createApiToken(name, permissions, {
    last_used_on: getTimestamp({ hours: -2 }),
    not_before: getTimestamp({ days: -300 }),
    expires_on: getTimestamp({ days: 9 }),
    condition: { request_ip: { in: ['203.0.113.0/24'] } },
  });
}

/** The tokens that are not test logins, keyed by `USER_ID` or by account id. */
export const apiTokens = defineCollection((ownerId): StoredApiToken[] => {
  if (ownerId === USER_ID) {
    return [
      createRestrictedToken('Certificate renewal', ['Zone Read', 'DNS Write']),
      createApiToken('Old laptop', ['Zone Write'], {
        status: 'disabled',
        last_used_on: getTimestamp({ days: -140 }),
      }),
      createApiToken('Traffic report', ['Analytics Read'], {
        status: 'expired',
        expires_on: getTimestamp({ days: -20 }),
      }),
    ];
  }
  return ownerId === ACCOUNT_IDS.sandbox
    ? []
    : [
        createRestrictedToken('Deploy pipeline', ['Cache Purge', 'Workers Routes Write']),
        createApiToken('Terraform', ['Zone Write', 'DNS Write'], {
          last_used_on: getTimestamp({ days: -3 }),
        }),
      ];
});

export const apiTokenRoutes = createRouteApp();

function addTokenRoutes(
  owner: 'user' | 'account',
  listPath: string,
  permissionGroup: 'API Tokens' | 'Account API Tokens',
): void {
  const tokenPath = `${listPath}/:tokenId`;
  const requireRead = requirePermission(`${permissionGroup} Read`);
  const requireWrite = requirePermission(`${permissionGroup} Write`);
  const listTokens = (context: ProviderContext): StoredApiToken[] =>
    apiTokens.get(context.var.state, owner === 'user' ? USER_ID : context.var.account.id);
  const requireToken = (context: ProviderContext): StoredApiToken =>
    requireItem(listTokens(context), context.req.param('tokenId') ?? '');

  apiTokenRoutes.get(listPath, requireRead, context => {
    const { token } = context.var;
    const callerTokens =
      token.owner === owner ? [{ ...serializeToken(token), last_used_on: getTimestamp() }] : [];
    const listedTokens = [...callerTokens, ...listTokens(context)].filter(
      ({ status }) => status !== 'expired' || context.req.query('include_expired') === 'true',
    );
    return sendPage(context, listedTokens, {
      minPageSize: 5,
      maxPageSize: 50,
      hasTotalPages: false,
    });
  });

  // The core routes answer for a test login.
  apiTokenRoutes.get(tokenPath, requireRead, async (context, next) => {
    const token = listTokens(context).find(({ id }) => id === context.req.param('tokenId'));
    return token ? sendResult(context, token) : next();
  });

  apiTokenRoutes.put(tokenPath, requireWrite, async context => {
    const fields = await parseBody(context, updateSchema);
    const token = requireToken(context);
    const replacement = {
      ...fields,
      id: token.id,
      issued_on: token.issued_on,
      last_used_on: token.last_used_on,
      modified_on: getTimestamp(),
    };
    listTokens(context).splice(listTokens(context).indexOf(token), 1, replacement);
    return sendResult(context, replacement);
  });

  apiTokenRoutes.put(`${tokenPath}/value`, requireWrite, context => {
    requireToken(context).modified_on = getTimestamp();
    return sendResult(context, `rotated_${generateId(context.var.state)}`);
  });

  apiTokenRoutes.delete(tokenPath, requireWrite, context => {
    const token = requireToken(context);
    removeListItem(listTokens(context), token);
    return sendResult(context, { id: token.id });
  });
}

addTokenRoutes('user', '/user/tokens', 'API Tokens');
addTokenRoutes('account', '/accounts/:accountId/tokens', 'Account API Tokens');
