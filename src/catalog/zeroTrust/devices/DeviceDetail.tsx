import type { ReactElement } from 'react';

import { ResourceHeading, RowGroup, Section, ValueRow } from '../../../components';
import { ChangeSection } from '../../../containers';
import type { AccountScope } from '../../../core/scope/providerScope';
import { useCopyToClipboard, useProviderQuery, useScreenTitle } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import { formatDate } from '../../../i18n/format';
import {
  deleteEnrolledDevice,
  type EnrolledDevice,
} from '../../../services/provider/enrolledDevices';
import type { Change } from '../../../store/changes/change';
import { definePage, DeleteResourceRow, ResourceDetail } from '../../shared';
import { accessUsersQuery } from '../accessUsers/queries';
import {
  describeDeviceStatus,
  formatDeviceName,
  formatLastSeen,
  formatModel,
  formatSystem,
  getDeviceIcon,
} from './presentation';
import { deviceQuery, devicesQuery } from './queries';

const t = getTranslator('enrolledDevices');

function buildDeleteChange(scope: AccountScope, device: EnrolledDevice): Change {
  return {
    scope,
    permission: 'zeroTrust.edit',
    summary: t('remove.activity', { name: formatDeviceName(device) }),
    invalidates: [devicesQuery, accessUsersQuery],
    sendRequest: client => deleteEnrolledDevice(client, scope.accountId, device.id),
  };
}

interface DeviceDetailProps {
  scope: AccountScope;
  /** Shown until the device is read. Refreshing the whole list would cost a request per 50 devices. */
  listedDevice: EnrolledDevice;
}

function DeviceDetail({ scope, listedDevice }: DeviceDetailProps): ReactElement {
  const copyToClipboard = useCopyToClipboard();
  const query = useProviderQuery(deviceQuery, { ...scope, deviceId: listedDevice.id });
  useScreenTitle(t('detailTitle'));

  return (
    <ResourceDetail
      scope={scope}
      query={
        query.error?.kind === 'notFound' ? query : { ...query, data: query.data ?? listedDevice }
      }
      selectResource={device => device}
    >
      {device => (
        <>
          <ResourceHeading
            icon={getDeviceIcon(device)}
            title={formatDeviceName(device)}
            status={describeDeviceStatus(device)}
            caption={formatLastSeen(device)}
            explanation={describeDeviceStatus(device).explanation}
          />
          <Section title={t('enrollment')}>
            <RowGroup>
              <ValueRow
                label={t('fields.user')}
                value={device.last_seen_user?.email}
                onCopy={copyToClipboard}
              />
              <ValueRow label={t('fields.clientVersion')} value={device.client_version} />
              <ValueRow label={t('fields.enrolled')} value={formatDate(device.created_at)} />
            </RowGroup>
          </Section>
          <Section title={t('hardware')}>
            <RowGroup>
              <ValueRow label={t('fields.system')} value={formatSystem(device)} />
              <ValueRow label={t('fields.model')} value={formatModel(device)} />
              <ValueRow
                label={t('fields.serialNumber')}
                value={device.serial_number}
                isMonospace
                onCopy={copyToClipboard}
              />
              <ValueRow
                label={t('fields.macAddress')}
                value={device.mac_address}
                isMonospace
                onCopy={copyToClipboard}
              />
            </RowGroup>
          </Section>
          <ChangeSection>
            <DeleteResourceRow
              title={t('remove.title', { name: formatDeviceName(device) })}
              message={t('remove.message')}
              warning={t('remove.warning')}
              confirmLabel={t('remove.action')}
              change={buildDeleteChange(scope, device)}
              successMessage={t('remove.done')}
            />
          </ChangeSection>
        </>
      )}
    </ResourceDetail>
  );
}

export const deviceDetailPage = definePage('enrolledDeviceDetail', DeviceDetail);
