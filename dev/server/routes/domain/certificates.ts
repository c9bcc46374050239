import { z } from 'zod';

import { createRouteApp, type ProviderContext } from '../../http/context';
import { sendResult } from '../../http/envelope';
import { requireItem } from '../../http/errors';
import { sendPage } from '../../http/pagination';
import { parseBody } from '../../http/validation';
import { requirePermission } from '../../middleware/authorization';
import { deriveId } from '../../state/ids';
import { defineCollection } from '../../state/providerState';
import { getTimestamp } from '../../state/timestamps';
import { getZone } from '../../state/zones';

const SSL_PATH = '/zones/:zoneId/ssl';

interface PackFixture {
  type: string;
  status: string;
  hosts: string[];
  [field: string]: unknown;
}

function createPack(fixture: PackFixture, daysLeft?: number): PackFixture & { id: string } {
  const id = deriveId('certificatePack', fixture.status, ...fixture.hosts);
  const certificate = {
    id: deriveId(id),
    hosts: fixture.hosts,
    status: 'active',
    signature: 'ECDSAWithSHA256',
    expires_on: getTimestamp({ days: daysLeft }),
  };
  return {
    id,
    certificate_authority: 'google',
    validation_method: 'txt',
    validity_days: 90,
    certificates: daysLeft === undefined ? [] : [certificate],
    ...fixture,
  };
}

/** Keyed by zone id. */
export const certificatePacks = defineCollection((zoneId, state) => {
  const { name, status } = getZone(state, zoneId);
  const hosts = [name, `*.${name}`];
  return status !== 'active'
    ? []
    : [
        createPack({ type: 'universal', status: 'active', hosts }, 62),
        createPack(
          { type: 'universal', status: 'backup_issued', hosts, certificate_authority: 'ssl_com' },
          48,
        ),
        createPack({ type: 'advanced', status: 'active', hosts: [`pay.${name}`] }, 9),
        createPack({
          type: 'advanced',
          status: 'pending_validation',
          hosts: [`*.eu.${name}`],
          certificate_authority: 'lets_encrypt',
          validation_records: [
            { txt_name: `_acme-challenge.eu.${name}`, txt_value: deriveId('challenge', name) },
          ],
          validation_errors: [{ message: 'A CAA record blocks issuance by this authority.' }],
        }),
      ];
});

const universalSettings = defineCollection(() => ({ enabled: true }));

function listPacks({ var: { state, zone } }: ProviderContext): (PackFixture & { id: string })[] {
  const { enabled } = universalSettings.get(state, zone.id);
  return certificatePacks.get(state, zone.id).filter(({ type }) => enabled || type !== 'universal');
}

const requireRead = requirePermission('SSL and Certificates Read');

export const certificateRoutes = createRouteApp();

certificateRoutes.get(`${SSL_PATH}/certificate_packs`, requireRead, context => {
  const packs = listPacks(context).filter(
    ({ status }) => status === 'active' || context.req.query('status') === 'all',
  );
  return sendPage(context, packs, { minPageSize: 5, maxPageSize: 50 });
});

certificateRoutes.get(`${SSL_PATH}/certificate_packs/:packId`, requireRead, context =>
  sendResult(context, requireItem(listPacks(context), context.req.param('packId'))),
);

certificateRoutes.get(`${SSL_PATH}/universal/settings`, requireRead, context =>
  sendResult(context, universalSettings.get(context.var.state, context.var.zone.id)),
);

certificateRoutes.patch(
  `${SSL_PATH}/universal/settings`,
  requirePermission('SSL and Certificates Write'),
  async context => {
    const settings = await parseBody(context, z.object({ enabled: z.boolean() }));
    universalSettings.set(context.var.state, context.var.zone.id, settings);
    return sendResult(context, settings);
  },
);
