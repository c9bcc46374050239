import { createRouteApp } from '../../http/context';
import { sendResult } from '../../http/envelope';
import { sendCursorPage } from '../../http/pagination';
import { requireZeroTrust } from './requireZeroTrust';
import { devices } from './userFixtures';

const DEVICES_PATH = '/accounts/:accountId/devices/physical-devices';
const DEVICE_PATH = `${DEVICES_PATH}/:deviceId`;

const requireRead = requireZeroTrust('Zero Trust Read');

export const deviceRoutes = createRouteApp();

deviceRoutes.get(DEVICES_PATH, requireRead, context => {
  const filter = context.req.query('active_registrations') ?? 'only';
  const email = context.req.query('last_seen_user.email');
  const matches = devices
    .list(context)
    .filter(device => email === undefined || device.last_seen_user.email === email)
    .filter(
      device => filter === 'include' || device.active_registrations > 0 === (filter === 'only'),
    );
  return sendCursorPage(context, matches);
});

deviceRoutes.get(DEVICE_PATH, requireRead, context =>
  sendResult(context, devices.require(context)),
);

deviceRoutes.delete(DEVICE_PATH, requireZeroTrust('Zero Trust Write'), context => {
  devices.remove(context);
  return sendResult(context, null);
});
