import { z } from 'zod';

import { createRouteApp, type ProviderContext } from '../../http/context';
import { sendResult } from '../../http/envelope';
import { ApiError, INVALID_IDENTIFIER } from '../../http/errors';
import { sendPage } from '../../http/pagination';
import { parseBody } from '../../http/validation';
import { requireZeroTrust } from './requireZeroTrust';
import { accessUsers, devices, type AccessUser } from './userFixtures';

const USERS_PATH = '/accounts/:accountId/access/users';
const USER_PATH = `${USERS_PATH}/:userId`;
const REVOKE_PATH = '/accounts/:accountId/access/organizations/revoke_user';

const revocationSchema = z.object({ email: z.email(), devices: z.boolean().default(false) });

const requireRead = requireZeroTrust('Access: Users Read');
const requireWrite = requireZeroTrust('Access: Organizations Write');

function serializeUser(
  context: ProviderContext,
  { sessions, failedLogins, ...user }: AccessUser,
): object {
  const activeDevices = devices
    .list(context)
    .filter(
      device => device.last_seen_user.email === user.email && device.active_registrations > 0,
    );
  return { ...user, active_device_count: activeDevices.length };
}

export const accessUserRoutes = createRouteApp();

accessUserRoutes.get(USERS_PATH, requireRead, context => {
  const users = accessUsers.list(context).map(user => serializeUser(context, user));
  return sendPage(context, users, { maxPageSize: 1000 });
});

accessUserRoutes.get(USER_PATH, requireRead, context =>
  sendResult(context, serializeUser(context, accessUsers.require(context))),
);

accessUserRoutes.get(`${USER_PATH}/active_sessions`, requireRead, context =>
  sendResult(context, accessUsers.require(context).sessions),
);

accessUserRoutes.get(`${USER_PATH}/failed_logins`, requireRead, context =>
  sendResult(context, accessUsers.require(context).failedLogins),
);

accessUserRoutes.post(REVOKE_PATH, requireWrite, async context => {
  const revocation = await parseBody(context, revocationSchema);
  const user = accessUsers.list(context).find(({ email }) => email === revocation.email);
  if (!user) {
    throw new ApiError(404, INVALID_IDENTIFIER);
  }
  user.sessions = [];
  for (const device of devices.list(context)) {
    if (revocation.devices && device.last_seen_user.email === user.email) {
      device.active_registrations = 0;
    }
  }
  return sendResult(context, true);
});
