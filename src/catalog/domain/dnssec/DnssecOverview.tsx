import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import type { ReactElement } from 'react';

import {
  Banner,
  NumberedSteps,
  ResourceHeading,
  RowGroup,
  Section,
  ValueRow,
} from '../../../components';
import { ChangeSection, useConfirmChange, type ChangeConfirmation } from '../../../containers';
import type { ZoneScope } from '../../../core/scope/providerScope';
import { useCopyToClipboard, useProviderQuery, useScopeNames, useZone } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import { getDnssec, setDnssecEnabled, type Dnssec } from '../../../services/provider/dnssec';
import { defineProviderQuery } from '../../../store/queries/defineProviderQuery';
import { ConfirmationRow, defineStatuses, ResourceDetail, type MainAction } from '../../shared';

const t = getTranslator('dnssec');

const REGISTRAR_STEPS = [t('steps.open'), t('steps.add'), t('steps.wait')];

const dnssecQuery = defineProviderQuery<ZoneScope, Dnssec>({
  name: 'dnssec',
  permission: 'dns.read',
  fetch: (client, { zoneId }) => getDnssec(client, zoneId),
});

const describeStatus = defineStatuses(
  {
    active: 'success',
    pending: 'warning',
    disabled: 'neutral',
    'pending-disabled': 'warning',
    error: 'danger',
  },
  (key, part) => t(`statuses.${key}.${part}`),
);

function canEnable({ status }: Dnssec): boolean {
  return status === 'disabled' || status === 'pending-disabled';
}

function buildConfirmation(
  scope: ZoneScope,
  zoneName: string,
  operation: 'enable' | 'disable',
): ChangeConfirmation {
  const isEnabling = operation === 'enable';
  return {
    title: t(`${operation}.title`, { zoneName }),
    message: t(`${operation}.message`, { zoneName }),
    emphasis: [zoneName],
    confirmLabel: t(`${operation}.action`),
    icon: isEnabling ? ShieldCheck : ShieldOff,
    isDestructive: !isEnabling,
    warning: isEnabling ? undefined : t('disable.warning'),
    change: {
      scope,
      permission: 'dns.edit',
      summary: t(`${operation}.activity`, { zoneName }),
      invalidates: [dnssecQuery],
      sendRequest: client => setDnssecEnabled(client, scope.zoneId, isEnabling),
    },
    successMessage: t(`${operation}.done`),
  };
}

interface RegistrarValuesProps {
  title: string;
  values: [label: string, value: string | number | null | undefined][];
}

function RegistrarValues({ title, values }: RegistrarValuesProps): ReactElement {
  const copyToClipboard = useCopyToClipboard();
  return (
    <Section title={title}>
      <RowGroup>
        {values.map(([label, value]) => (
          <ValueRow
            key={label}
            label={label}
            value={value?.toString()}
            isMonospace
            onCopy={copyToClipboard}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

export function DnssecOverview({ scope }: { scope: ZoneScope }): ReactElement {
  const confirmChange = useConfirmChange();
  const { zoneName } = useScopeNames(scope);
  const zoneStatus = useZone(scope)?.status ?? 'unknown';
  const isZoneInactive = zoneStatus !== 'active' && zoneStatus !== 'unknown';
  const enableAction: MainAction = {
    label: t('enable.action'),
    permission: 'dns.edit',
    onPress: () => confirmChange(buildConfirmation(scope, zoneName, 'enable')),
  };
  return (
    <ResourceDetail
      scope={scope}
      query={useProviderQuery(dnssecQuery, scope)}
      selectResource={dnssec => dnssec}
      getMainAction={dnssec => (canEnable(dnssec) ? enableAction : undefined)}
    >
      {dnssec => (
        <>
          <ResourceHeading
            icon={canEnable(dnssec) ? ShieldOff : ShieldCheck}
            title={zoneName}
            status={describeStatus(dnssec.status)}
            explanation={describeStatus(dnssec.status).explanation}
          />
          {isZoneInactive && <Banner tone="warning" message={t('inactiveZoneWarning')} />}
          {dnssec.status === 'disabled' && (
            <Section title={t('steps.title')}>
              <NumberedSteps steps={[t('steps.enable'), ...REGISTRAR_STEPS]} />
            </Section>
          )}
          {dnssec.status === 'pending' && (
            <Section title={t('steps.registrarTitle')}>
              <NumberedSteps steps={REGISTRAR_STEPS} />
            </Section>
          )}
          {Boolean(dnssec.digest) && (
            <>
              <RegistrarValues
                title={t('record.title')}
                values={[
                  [t('record.keyTag'), dnssec.key_tag],
                  [t('record.algorithm'), dnssec.algorithm],
                  [t('record.digestType'), dnssec.digest_type],
                  [t('record.digest'), dnssec.digest],
                ]}
              />
              <RegistrarValues
                title={t('alternatives.title')}
                values={[
                  [t('alternatives.ds'), dnssec.ds],
                  [t('alternatives.flags'), dnssec.flags],
                  [t('alternatives.publicKey'), dnssec.public_key],
                ]}
              />
            </>
          )}
          {!canEnable(dnssec) && (
            <ChangeSection>
              <ConfirmationRow confirmation={buildConfirmation(scope, zoneName, 'disable')} />
            </ChangeSection>
          )}
        </>
      )}
    </ResourceDetail>
  );
}
