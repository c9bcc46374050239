import { createRouteApp } from '../../http/context';
import { sendResult } from '../../http/envelope';
import { ApiError } from '../../http/errors';
import { requirePermission } from '../../middleware/authorization';
import { defineCollection } from '../../state/providerState';
import { getTimestamp, isPast } from '../../state/timestamps';
import { hasPlan } from '../../state/zones';

/** Keyed by zone id: the earliest time at which a check is accepted. */
const nextActivationCheckTimes = defineCollection(() => getTimestamp());

const requireWrite = requirePermission('Zone Write');

export const activationCheckRoutes = createRouteApp();

// The provider only queues a check, so the zone's status does not change here.
activationCheckRoutes.put('/zones/:zoneId/activation_check', requireWrite, context => {
  const { state, zone } = context.var;
  if (zone.status === 'active') {
    throw new ApiError(400, { code: 1001, message: 'This zone is already active.' });
  }
  const intervalMinutes = hasPlan(zone, 'pro') ? 5 : 60;
  if (!isPast(nextActivationCheckTimes.get(state, zone.id))) {
    const message = `You may only perform this action once every ${intervalMinutes} minutes.`;
    throw new ApiError(400, { code: 1224, message });
  }
  nextActivationCheckTimes.set(state, zone.id, getTimestamp({ minutes: intervalMinutes }));
  return sendResult(context, { id: zone.id });
});
