import { z } from 'zod';

import { createRouteApp, type ProviderContext } from '../../http/context';
import { sendResult } from '../../http/envelope';
import { ApiError, requireItem } from '../../http/errors';
import { sendPage } from '../../http/pagination';
import { parseBody } from '../../http/validation';
import { deriveId, generateId } from '../../state/ids';
import {
  accessApplications,
  accessPolicies,
  createTimestamps,
  type AccessApplication,
} from './accessFixtures';
import { requireZeroTrust } from './requireZeroTrust';

const APPS_PATH = '/accounts/:accountId/access/apps';
const APP_PATH = `${APPS_PATH}/:appId`;

const applicationSchema = z.looseObject({
  type: z.literal('self_hosted'),
  domain: z.string().min(1),
  session_duration: z
    .string()
    .regex(/^(\d+(ms|s|m|h))+$/)
    .default('24h'),
  policies: z.array(z.strictObject({ id: z.uuid(), precedence: z.int() })).default([]),
});

const requireRead = requireZeroTrust('Access: Apps Read');
const requireWrite = requireZeroTrust('Access: Apps Write');

function serializeApplication(context: ProviderContext, application: AccessApplication): object {
  const policies = application.policies.map(link => ({
    ...requireItem(accessPolicies.list(context), link.id),
    ...link,
  }));
  return { ...application, policies };
}

async function parseApplication(context: ProviderContext, id: string): Promise<AccessApplication> {
  const fields = await parseBody(context, applicationSchema);
  fields.policies.forEach(link => requireItem(accessPolicies.list(context), link.id));
  if (
    accessApplications
      .list(context)
      .some(other => other.id !== id && other.domain === fields.domain)
  ) {
    throw new ApiError(409, {
      code: 12130,
      message: 'access.api.error.application_already_exists',
    });
  }
  return { ...fields, ...createTimestamps(id) };
}

export const accessApplicationRoutes = createRouteApp();

accessApplicationRoutes.get(APPS_PATH, requireRead, context => {
  const applications = accessApplications
    .list(context)
    .map(application => serializeApplication(context, application));
  return sendPage(context, applications, { maxPageSize: 1000 });
});

accessApplicationRoutes.get(APP_PATH, requireRead, context =>
  sendResult(context, serializeApplication(context, accessApplications.require(context))),
);

accessApplicationRoutes.post(APPS_PATH, requireWrite, async context => {
  const id = generateId(context.var.state);
  const application = {
    ...(await parseApplication(context, id)),
    aud: deriveId('audience', id).repeat(2),
  };
  accessApplications.list(context).push(application);
  return sendResult(context, serializeApplication(context, application), { status: 201 });
});

accessApplicationRoutes.put(APP_PATH, requireWrite, async context => {
  const { id, aud, created_at } = accessApplications.require(context);
  const application = { ...(await parseApplication(context, id)), aud, created_at };
  return sendResult(
    context,
    serializeApplication(context, accessApplications.replace(context, application)),
  );
});

accessApplicationRoutes.delete(APP_PATH, requireWrite, context =>
  sendResult(context, { id: accessApplications.remove(context).id }, { status: 202 }),
);

accessApplicationRoutes.post(`${APP_PATH}/revoke_tokens`, requireWrite, context => {
  accessApplications.require(context);
  return sendResult(context, {}, { status: 202 });
});
