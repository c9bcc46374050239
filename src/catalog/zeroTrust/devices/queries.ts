import type { AccountScope } from '../../../core/scope/providerScope';
import {
  getEnrolledDevice,
  listEnrolledDevices,
  type EnrolledDevice,
} from '../../../services/provider/enrolledDevices';
import { defineProviderQuery } from '../../../store/queries/defineProviderQuery';

export const devicesQuery = defineProviderQuery<
  AccountScope & { userEmail?: string },
  EnrolledDevice[]
>({
  name: 'enrolledDevices',
  permission: 'zeroTrust.read',
  fetch: (client, { accountId, userEmail }, options) =>
    listEnrolledDevices(client, accountId, { ...options, userEmail }),
});

export const deviceQuery = defineProviderQuery<AccountScope & { deviceId: string }, EnrolledDevice>(
  {
    name: 'enrolledDevice',
    permission: 'zeroTrust.read',
    fetch: (client, { accountId, deviceId }) => getEnrolledDevice(client, accountId, deviceId),
  },
);
