import { z } from 'zod';

import { createNormalizedTextSchema, createOptionalTextSchema } from '../../../containers';
import { parseAddressOrRange } from '../../../core/network/cidr';
import { getTranslator } from '../../../i18n';
import type { TunnelRouteInput } from '../../../services/provider/privateNetworks';

const t = getTranslator('tunnelRoutes');

export const routeFormSchema = z.object({
  network: createNormalizedTextSchema(
    text => parseAddressOrRange(text)?.cidr,
    t('form.invalidNetwork'),
  ),
  comment: createOptionalTextSchema(100),
  tunnelId: z.string().min(1, t('form.missingTunnel')),
  /** Empty for the default network. */
  virtualNetworkId: z.string(),
});

export type RouteFormValues = z.infer<typeof routeFormSchema>;

export function toFormValues(route: TunnelRouteInput | undefined): RouteFormValues {
  return {
    network: route?.network ?? '',
    comment: route?.comment ?? '',
    tunnelId: route?.tunnel_id ?? '',
    virtualNetworkId: route?.virtual_network_id ?? '',
  };
}

export function toRouteInput({
  network,
  comment,
  tunnelId,
  virtualNetworkId,
}: RouteFormValues): TunnelRouteInput {
  return {
    network,
    comment,
    tunnel_id: tunnelId,
    virtual_network_id: virtualNetworkId || undefined,
  };
}
