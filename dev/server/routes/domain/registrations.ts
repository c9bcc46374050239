import { z } from 'zod';

import { createRouteApp, getApiPath, type ProviderContext } from '../../http/context';
import { sendResult } from '../../http/envelope';
import { sendCursorPage } from '../../http/pagination';
import { parseBody } from '../../http/validation';
import { requirePermission } from '../../middleware/authorization';
import { defineAccountResources } from '../../state/accountResources';
import { defineSingleton } from '../../state/providerState';
import { getTimestamp } from '../../state/timestamps';

const LIST_PATH = '/accounts/:accountId/registrar/registrations';
const REGISTRATION_PATH = `${LIST_PATH}/:domainName`;

const FIXTURES = [
  { name: 'example.com', daysLeft: 212, auto_renew: true, status: 'active' },
  { name: 'studio.example', daysLeft: 18, auto_renew: false, status: 'active' },
  { name: 'xn--caf-dma.example', daysLeft: 140, auto_renew: false, status: 'active' },
  { name: 'promo.example', daysLeft: -6, auto_renew: false, status: 'expired' },
];

const registrations = defineAccountResources('domainName', () =>
  FIXTURES.map(({ name, daysLeft, ...fields }) => ({
    id: name,
    requestedAutoRenew: fields.auto_renew,
    details: {
      ...fields,
      domain_name: name,
      created_at: getTimestamp({ days: daysLeft - 730 }),
      expires_at: getTimestamp({ days: daysLeft }),
      locked: true,
      privacy_mode: 'redaction',
    },
  })),
);

/** The state that an update reaches by its first poll. */
export const registrationUpdateState = defineSingleton((): string => 'succeeded');

function createWorkflow(context: ProviderContext, state: string): object {
  return {
    state,
    completed: state === 'succeeded' || state === 'failed',
    error:
      state === 'failed'
        ? { code: 'registry_rejected', message: 'The registry rejected the update.' }
        : null,
    created_at: getTimestamp(),
    updated_at: getTimestamp(),
    links: { self: getApiPath(context).replace(/(\/update-status)?$/, '/update-status') },
  };
}

const requireRead = requirePermission('Registrar Domains Read');

export const registrationRoutes = createRouteApp();

registrationRoutes.get(LIST_PATH, requireRead, context =>
  sendCursorPage(
    context,
    registrations.list(context).map(({ details }) => details),
    { maxPageSize: 50 },
  ),
);

registrationRoutes.get(REGISTRATION_PATH, requireRead, context =>
  sendResult(context, registrations.require(context).details),
);

registrationRoutes.patch(
  REGISTRATION_PATH,
  requirePermission('Registrar Domains Admin'),
  async context => {
    const body = await parseBody(context, z.strictObject({ auto_renew: z.boolean() }));
    registrations.require(context).requestedAutoRenew = body.auto_renew;
    return sendResult(context, createWorkflow(context, 'in_progress'), { status: 202 });
  },
);

registrationRoutes.get(`${REGISTRATION_PATH}/update-status`, requireRead, context => {
  const { details, requestedAutoRenew } = registrations.require(context);
  const workflowState = registrationUpdateState.get(context.var.state);
  if (workflowState === 'succeeded') {
    details.auto_renew = requestedAutoRenew;
  }
  return sendResult(context, createWorkflow(context, workflowState));
});
