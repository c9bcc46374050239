import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactElement } from 'react';

import { ListRow, type Status } from '../../../components';
import {
  ChangeRow,
  ChangeSection,
  useConfirmChange,
  type ChangeConfirmation,
} from '../../../containers';
import { formatHostname } from '../../../core/network/hostname';
import type { ZoneScope } from '../../../core/scope/providerScope';
import { useOptionalProviderQuery, useProviderQuery, useScopeNames } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import { formatOnOff, joinDetails } from '../../../i18n/format';
import { setUniversalSsl } from '../../../services/provider/edgeCertificates';
import { zoneSettingQuery } from '../../../store/zoneSettings/zoneSettingQuery';
import {
  formatDaysLeft,
  getPickerHint,
  linkRefetch,
  ResourceList,
  sortByExpiry,
  sortByStatus,
  sortByText,
  useOpenPage,
} from '../../shared';
import { certificateDetailPage } from './CertificateDetail';
import { hstsFormPage } from './HstsForm';
import { HSTS_SETTING_ID, toHstsValues } from './hstsValues';
import { describePackStatus, formatPackName, formatPackType, getPackExpiry } from './presentation';
import { certificatePacksQuery, universalSslQuery } from './queries';

const t = getTranslator('edgeCertificates');

const SORT_ORDERS = [
  sortByStatus(describePackStatus),
  sortByExpiry(getPackExpiry),
  sortByText(formatPackName),
];

function describeSwitch(isOn: boolean | undefined): Status {
  return { label: formatOnOff(isOn), tone: isOn ? 'success' : 'neutral' };
}

function buildUniversalSslConfirmation(
  scope: ZoneScope,
  zoneName: string,
  isEnabling: boolean,
): ChangeConfirmation {
  const operation = isEnabling ? 'enable' : 'disable';
  return {
    title: t(`universal.${operation}.title`, { zoneName }),
    message: t(`universal.${operation}.message`, { zoneName }),
    emphasis: [zoneName],
    confirmLabel: t(`universal.${operation}.action`),
    icon: LockKeyhole,
    isDestructive: !isEnabling,
    warning: isEnabling ? undefined : t('universal.disable.warning'),
    change: {
      scope,
      permission: 'certificates.edit',
      summary: t(`universal.${operation}.action`),
      invalidates: [universalSslQuery, certificatePacksQuery],
      sendRequest: client => setUniversalSsl(client, scope.zoneId, isEnabling),
    },
    successMessage: t(`universal.${operation}.done`),
  };
}

export function CertificateList({ scope }: { scope: ZoneScope }): ReactElement {
  const openPage = useOpenPage();
  const confirmChange = useConfirmChange();
  const { zoneName } = useScopeNames(scope);
  const universalSsl = useProviderQuery(universalSslQuery, scope);
  const securityHeader = useOptionalProviderQuery(zoneSettingQuery, {
    ...scope,
    settingId: HSTS_SETTING_ID,
  });
  const hsts = toHstsValues(securityHeader.data?.value);
  return (
    <ResourceList
      scope={scope}
      query={linkRefetch(useProviderQuery(certificatePacksQuery, scope), [
        universalSsl,
        securityHeader,
      ])}
      getKey={pack => pack.id}
      getSummary={packs => t('summary', { count: packs.length })}
      getSearchText={pack =>
        joinDetails(formatPackType(pack), ...(pack.hosts ?? []).map(formatHostname))
      }
      sortOrders={SORT_ORDERS}
      renderRow={pack => (
        <ListRow
          title={formatPackName(pack)}
          subtitle={joinDetails(formatPackType(pack), formatDaysLeft(getPackExpiry(pack)))}
          status={describePackStatus(pack)}
          onPress={() => openPage(certificateDetailPage, { scope, packId: pack.id })}
        />
      )}
      emptyState={{ icon: LockKeyhole, title: t('empty.title'), message: t('empty.message') }}
      trailer={
        <ChangeSection title={t('settingsTitle')}>
          <ChangeRow
            scope={scope}
            permission="certificates.edit"
            title={t('universal.title')}
            subtitle={getPickerHint(universalSsl) ?? t('universal.hint')}
            status={universalSsl.data && describeSwitch(universalSsl.data.enabled)}
            isDisabled={universalSsl.data === undefined}
            onPress={() =>
              confirmChange(
                buildUniversalSslConfirmation(scope, zoneName, !universalSsl.data?.enabled),
              )
            }
          />
          <ChangeRow
            scope={scope}
            permission="zoneSettings.edit"
            title={t('hsts.title')}
            subtitle={getPickerHint(securityHeader) ?? t('hsts.hint')}
            status={securityHeader.data && describeSwitch(hsts.enabled)}
            isDisabled={securityHeader.data === undefined}
            onPress={() => openPage(hstsFormPage, { scope, initialValues: hsts })}
          />
        </ChangeSection>
      }
    />
  );
}
