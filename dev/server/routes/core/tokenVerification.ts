import { createRouteApp, getApiPath, type ProviderContext } from '../../http/context';
import { sendResult } from '../../http/envelope';
import type { ApiMessage } from '../../http/errors';
import { createInvalidTokenError } from '../../middleware/authentication';
import { isPast } from '../../state/timestamps';
import { getTokenStatus, type Token } from '../../state/tokens';

function getMessages(token: Token): ApiMessage[] {
  if (getTokenStatus(token) !== 'active') {
    return [];
  }
  if (token.notBefore !== undefined && !isPast(token.notBefore)) {
    return [{ code: 10002, message: `This API Token can not be used before ${token.notBefore}` }];
  }
  return [{ code: 10000, message: 'This API Token is valid and active' }];
}

function sendVerification(context: ProviderContext): Response {
  const { token } = context.var;
  const result = {
    id: token.id,
    status: getTokenStatus(token),
    not_before: token.notBefore,
    expires_on: token.expiresOn,
  };
  return sendResult(context, result, { messages: getMessages(token) });
}

export const tokenVerificationRoutes = createRouteApp();

tokenVerificationRoutes.get('/user/tokens/verify', context => {
  if (context.var.token.owner !== 'user') {
    throw createInvalidTokenError(getApiPath(context));
  }
  return sendVerification(context);
});

tokenVerificationRoutes.get('/accounts/:accountId/tokens/verify', context => {
  const { owner, accountIds } = context.var.token;
  if (owner !== 'account' || !accountIds.includes(context.req.param('accountId'))) {
    throw createInvalidTokenError(getApiPath(context));
  }
  return sendVerification(context);
});
