import type { WorkspaceItem } from '../shared';
import { createZoneItem } from './createZone';
import { dnssecItem } from './dnssec';
import { edgeCertificatesItem } from './edgeCertificates';
import { emailRoutingItem } from './emailRouting';
import { domainRegistrationsItem } from './registrations';
import { zoneLifecycleItem } from './zoneLifecycle';

export const domainItems: WorkspaceItem[] = [
  createZoneItem,
  emailRoutingItem,
  edgeCertificatesItem,
  dnssecItem,
  domainRegistrationsItem,
  zoneLifecycleItem,
];
