import { USER_ID } from '../../fixtureIds';
import { createRouteApp } from '../../http/context';
import { sendResult } from '../../http/envelope';
import { requireItem } from '../../http/errors';
import { requirePermission } from '../../middleware/authorization';
import {
  ACCOUNT_PERMISSIONS,
  USER_PERMISSIONS,
  ZONE_PERMISSIONS,
  type PermissionName,
} from '../../permissionNames';
import { deriveId } from '../../state/ids';
import { getTokenStatus, tokens, type Token } from '../../state/tokens';

type PolicyResources = Record<string, '*' | Record<string, '*'>>;

interface TokenPolicy {
  id: string;
  effect: 'allow' | 'deny';
  resources: PolicyResources;
  permission_groups: { id: string; name: string }[];
}

export interface TokenDetails {
  id: string;
  name: string;
  status: string;
  issued_on: string;
  modified_on: string;
  not_before?: string;
  expires_on?: string;
  condition?: { request_ip: { in: readonly string[] } };
  policies: TokenPolicy[];
}

const USER_RESOURCE = 'com.cloudflare.api.user';
const ACCOUNT_RESOURCE = 'com.cloudflare.api.account';
const ZONE_RESOURCE = 'com.cloudflare.api.account.zone';

function createResources(
  resourceType: string,
  ids: readonly string[],
  scope: PolicyResources[string] = '*',
): PolicyResources {
  return Object.fromEntries(ids.map(id => [`${resourceType}.${id}`, scope]));
}

function createPolicy(
  token: Token,
  scopePermissions: readonly PermissionName[],
  resources: PolicyResources,
): TokenPolicy {
  return {
    id: deriveId('policy', token.id, JSON.stringify(resources)),
    effect: 'allow',
    resources,
    permission_groups: token.permissions
      .filter(name => scopePermissions.includes(name))
      .map(name => ({ id: deriveId('permissionGroup', name), name })),
  };
}

function getPolicies(token: Token): TokenPolicy[] {
  const zoneResources = token.zoneIds
    ? createResources(ZONE_RESOURCE, token.zoneIds)
    : createResources(ACCOUNT_RESOURCE, token.accountIds, { [`${ZONE_RESOURCE}.*`]: '*' });
  return [
    createPolicy(token, ZONE_PERMISSIONS, zoneResources),
    createPolicy(token, ACCOUNT_PERMISSIONS, createResources(ACCOUNT_RESOURCE, token.accountIds)),
    createPolicy(token, USER_PERMISSIONS, createResources(USER_RESOURCE, [USER_ID])),
  ].filter(policy => policy.permission_groups.length > 0);
}

export function serializeToken(token: Token): TokenDetails {
  return {
    id: token.id,
    name: token.label,
    status: getTokenStatus(token),
    issued_on: token.issuedOn,
    modified_on: token.issuedOn,
    not_before: token.notBefore,
    expires_on: token.expiresOn,
    condition: token.allowedIpRanges && { request_ip: { in: token.allowedIpRanges } },
    policies: getPolicies(token),
  };
}

const requireUserRead = requirePermission('API Tokens Read');
const requireAccountRead = requirePermission('Account API Tokens Read');

export const tokenDetailRoutes = createRouteApp();

tokenDetailRoutes.get('/user/tokens/:tokenId', requireUserRead, context => {
  const userTokens = tokens.get(context.var.state).filter(({ owner }) => owner === 'user');
  const token = requireItem(userTokens, context.req.param('tokenId'));
  return sendResult(context, serializeToken(token));
});

tokenDetailRoutes.get('/accounts/:accountId/tokens/:tokenId', requireAccountRead, context => {
  const { state, account } = context.var;
  const accountTokens = tokens
    .get(state)
    .filter(({ owner, accountIds }) => owner === 'account' && accountIds.includes(account.id));
  const token = requireItem(accountTokens, context.req.param('tokenId'));
  return sendResult(context, serializeToken(token));
});
