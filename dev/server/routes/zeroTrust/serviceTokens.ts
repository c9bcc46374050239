import { z } from 'zod';

import { createRouteApp, type ProviderContext } from '../../http/context';
import { sendResult } from '../../http/envelope';
import { ApiError } from '../../http/errors';
import { sendPage } from '../../http/pagination';
import { parseBody } from '../../http/validation';
import { generateId, generateUuid } from '../../state/ids';
import { getTimestamp } from '../../state/timestamps';
import { createTimestamps, serviceTokens, type ServiceToken } from './accessFixtures';
import { requireZeroTrust } from './requireZeroTrust';

const TOKENS_PATH = '/accounts/:accountId/access/service_tokens';
const TOKEN_PATH = `${TOKENS_PATH}/:tokenId`;

const tokenSchema = z.object({
  name: z.string().min(1),
  duration: z
    .string()
    .regex(/^(\d+h|forever)$/)
    .optional(),
  enabled: z.boolean().optional(),
  tags: z.record(z.string(), z.string()).nullish(),
});
const rotationSchema = z.object({ previous_client_secret_expires_at: z.iso.datetime().optional() });

const requireRead = requireZeroTrust('Access: Service Tokens Read');
const requireWrite = requireZeroTrust('Access: Service Tokens Write');

function renewToken(token: ServiceToken): ServiceToken {
  token.expires_at =
    token.duration === 'forever'
      ? undefined
      : getTimestamp({ hours: parseInt(token.duration, 10) });
  return token;
}

function attachSecret(context: ProviderContext, token: ServiceToken): object {
  return { ...token, client_secret: generateId(context.var.state) + generateId(context.var.state) };
}

export const serviceTokenRoutes = createRouteApp();

serviceTokenRoutes.get(TOKENS_PATH, requireRead, context =>
  sendPage(context, serviceTokens.list(context), { maxPageSize: 1000 }),
);

serviceTokenRoutes.get(TOKEN_PATH, requireRead, context =>
  sendResult(context, serviceTokens.require(context)),
);

serviceTokenRoutes.post(TOKENS_PATH, requireWrite, async context => {
  const token = renewToken({
    ...createTimestamps(generateUuid(context.var.state)),
    client_id: `${generateId(context.var.state)}.access`,
    enabled: true,
    duration: '8760h',
    ...(await parseBody(context, tokenSchema)),
  });
  serviceTokens.list(context).push(token);
  return sendResult(context, attachSecret(context, token), { status: 201 });
});

serviceTokenRoutes.put(TOKEN_PATH, requireWrite, async context => {
  const fields = await parseBody(context, tokenSchema.partial());
  const token = serviceTokens.require(context);
  if (fields.enabled && token.leak_reported_at !== undefined) {
    throw new ApiError(409, {
      code: 12133,
      message: 'Rotate a leaked service token before enabling it',
    });
  }
  const previousDuration = token.duration;
  Object.assign(token, fields, { updated_at: getTimestamp() });
  return sendResult(context, token.duration === previousDuration ? token : renewToken(token));
});

serviceTokenRoutes.delete(TOKEN_PATH, requireWrite, context =>
  sendResult(context, serviceTokens.remove(context)),
);

serviceTokenRoutes.post(`${TOKEN_PATH}/refresh`, requireWrite, context =>
  sendResult(context, renewToken(serviceTokens.require(context))),
);

serviceTokenRoutes.post(`${TOKEN_PATH}/rotate`, requireWrite, async context => {
  await parseBody(context, rotationSchema);
  const token = Object.assign(serviceTokens.require(context), { updated_at: getTimestamp() });
  delete token.leak_reported_at;
  return sendResult(context, attachSecret(context, token));
});
