import { createZone } from './createZone';
import { dnssec } from './dnssec';
import { domainRegistrations } from './domainRegistrations';
import { edgeCertificates } from './edgeCertificates';
import { emailRouting } from './emailRouting';
import { zoneLifecycle } from './zoneLifecycle';

export const domainNamespaces = {
  createZone,
  dnssec,
  domainRegistrations,
  edgeCertificates,
  emailRouting,
  zoneLifecycle,
};
