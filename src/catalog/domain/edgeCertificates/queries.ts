import type { ZoneScope } from '../../../core/scope/providerScope';
import {
  getCertificatePack,
  getUniversalSsl,
  listCertificatePacks,
  type CertificatePack,
  type UniversalSsl,
} from '../../../services/provider/edgeCertificates';
import { defineProviderQuery } from '../../../store/queries/defineProviderQuery';

export const certificatePacksQuery = defineProviderQuery<ZoneScope, CertificatePack[]>({
  name: 'certificatePacks',
  permission: 'certificates.read',
  fetch: (client, { zoneId }, options) => listCertificatePacks(client, zoneId, options),
});

export const certificatePackQuery = defineProviderQuery<
  ZoneScope & { packId: string },
  CertificatePack
>({
  name: 'certificatePack',
  permission: 'certificates.read',
  fetch: (client, { zoneId, packId }) => getCertificatePack(client, zoneId, packId),
});

export const universalSslQuery = defineProviderQuery<ZoneScope, UniversalSsl>({
  name: 'universalSsl',
  permission: 'certificates.read',
  fetch: (client, { zoneId }) => getUniversalSsl(client, zoneId),
});
