import { z } from 'zod';

import { ZONE_IDS } from '../../fixtureIds';
import { createRouteApp, type ProviderContext } from '../../http/context';
import { sendResult } from '../../http/envelope';
import { parseBody } from '../../http/validation';
import { requirePermission } from '../../middleware/authorization';
import { deriveId } from '../../state/ids';
import { defineCollection } from '../../state/providerState';

const DNSSEC_PATH = '/zones/:zoneId/dnssec';

type DnssecStatus = 'active' | 'pending' | 'disabled' | 'pending-disabled' | 'error';

/** Keyed by zone id. */
export const dnssecStatuses = defineCollection((zoneId): DnssecStatus =>
  zoneId === ZONE_IDS.business ? 'active' : 'disabled',
);

function sendDnssec(context: ProviderContext): Response {
  const { state, zone } = context.var;
  const status = dnssecStatuses.get(state, zone.id);
  const digest = (deriveId('digest', zone.id) + deriveId('digest', zone.name)).toUpperCase();
  const fields = {
    algorithm: '13',
    digest,
    digest_algorithm: 'SHA256',
    digest_type: '2',
    ds: `${zone.name}. 3600 IN DS 2371 13 2 ${digest}`,
    flags: 257,
    key_tag: 2371,
    key_type: 'ECDSAP256SHA256',
    public_key: Buffer.from(digest).toString('base64'),
    modified_on: zone.modified_on,
  };
  const nullFields = Object.fromEntries(Object.keys(fields).map(name => [name, null]));
  return sendResult(context, { status, ...(status === 'disabled' ? nullFields : fields) });
}

export const dnssecRoutes = createRouteApp();

dnssecRoutes.get(DNSSEC_PATH, requirePermission('DNS Read'), context => sendDnssec(context));

// Both transitions wait for the registrar, unless it has never published the DS record.
dnssecRoutes.patch(DNSSEC_PATH, requirePermission('DNS Write'), async context => {
  const { state, zone } = context.var;
  const { status } = await parseBody(context, z.object({ status: z.enum(['active', 'disabled']) }));
  const isPublished = ['active', 'pending-disabled'].includes(dnssecStatuses.get(state, zone.id));
  const nextStatuses = isPublished
    ? ({ active: 'active', disabled: 'pending-disabled' } as const)
    : ({ active: 'pending', disabled: 'disabled' } as const);
  dnssecStatuses.set(state, zone.id, nextStatuses[status]);
  return sendDnssec(context);
});
