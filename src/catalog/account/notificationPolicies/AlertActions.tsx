import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Send from 'lucide-react-native/icons/send';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';

import { ChangeSection, type ChangeConfirmation } from '../../../containers';
import type { AccountScope } from '../../../core/scope/providerScope';
import { getTranslator } from '../../../i18n';
import {
  deleteAlertPolicy,
  sendTestAlert,
  updateAlertPolicy,
  type AlertPolicy,
} from '../../../services/provider/notificationPolicies';
import type { Change } from '../../../store/changes/change';
import { ConfirmationRow, DeleteResourceRow } from '../../shared';
import { formatRecipients, getAlertName } from './presentation';
import { alertPoliciesQuery, sentAlertsQuery } from './queries';

const t = getTranslator('notificationPolicies');

const ICONS = { enable: Bell, disable: BellOff, test: Send, remove: Trash2 };

export function AlertActions({
  scope,
  policy,
}: {
  scope: AccountScope;
  policy: AlertPolicy;
}): ReactElement {
  const { accountId } = scope;
  const name = getAlertName(policy);

  function buildConfirmation(
    operation: keyof typeof ICONS,
    sendRequest: Change['sendRequest'],
  ): ChangeConfirmation {
    return {
      title: t(`${operation}.title`, { name }),
      message: t(`${operation}.message`, { recipients: formatRecipients(policy) }),
      confirmLabel: t(`${operation}.action`),
      icon: ICONS[operation],
      change: {
        scope,
        permission: 'notifications.edit',
        summary: t(`${operation}.activity`, { name }),
        invalidates: [operation === 'test' ? sentAlertsQuery : alertPoliciesQuery],
        sendRequest,
      },
      successMessage: t(`${operation}.done`),
    };
  }

  return (
    <ChangeSection>
      <ConfirmationRow
        confirmation={buildConfirmation('test', client =>
          sendTestAlert(client, accountId, policy.id),
        )}
      />
      <ConfirmationRow
        confirmation={buildConfirmation(policy.enabled ? 'disable' : 'enable', client =>
          updateAlertPolicy(client, accountId, policy.id, () => ({ enabled: !policy.enabled })),
        )}
      />
      <DeleteResourceRow
        {...buildConfirmation('remove', client => deleteAlertPolicy(client, accountId, policy.id))}
      />
    </ChangeSection>
  );
}
