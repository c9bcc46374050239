import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';

import { Banner, VStack } from '../../../components';
import { ScopedChangeButton, useConfirmChange, type ChangeConfirmation } from '../../../containers';
import type { ZoneScope } from '../../../core/scope/providerScope';
import { useScopeNames } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import {
  enableEmailRouting,
  type EmailRoutingSettings,
} from '../../../services/provider/emailRouting';
import { dnsRecordsQuery } from '../../../store/dns/dnsRecordsQuery';
import { routingSettingsQuery } from './queries';

const t = getTranslator('emailRouting');

const DNS_ERROR_STATUSES = ['unconfigured', 'misconfigured', 'misconfigured/locked'];

/** Offers to add the mail records. It renders nothing unless `settings` reports a problem. */
export function RoutingSetup({
  scope,
  settings,
}: {
  scope: ZoneScope;
  settings: EmailRoutingSettings | undefined;
}): ReactElement | null {
  const confirmChange = useConfirmChange();
  const { zoneName } = useScopeNames(scope);
  if (
    settings === undefined ||
    (settings.enabled && !DNS_ERROR_STATUSES.includes(settings.status ?? ''))
  ) {
    return null;
  }
  const problem = settings.enabled ? 'misconfigured' : 'off';
  const confirmation: ChangeConfirmation = {
    title: t('routing.title', { zoneName }),
    message: t('routing.message', { zoneName }),
    emphasis: [zoneName],
    warning: t('routing.warning'),
    confirmLabel: t('routing.action'),
    icon: Mail,
    isDestructive: true,
    change: {
      scope,
      permission: 'zoneSettings.edit',
      summary: t('routing.activity', { zoneName }),
      invalidates: [routingSettingsQuery, dnsRecordsQuery],
      sendRequest: client => enableEmailRouting(client, scope.zoneId),
    },
    successMessage: t('routing.done'),
  };
  return (
    <VStack gap="sm">
      <Banner
        tone="warning"
        title={t(`routing.${problem}Title`)}
        message={t(`routing.${problem}Message`)}
      />
      <ScopedChangeButton
        scope={scope}
        permission="zoneSettings.edit"
        variant="tinted"
        label={t('routing.action')}
        onPress={() => confirmChange(confirmation)}
      />
    </VStack>
  );
}
