import RefreshCw from 'lucide-react-native/icons/refresh-cw';

import type { ChangeConfirmation } from '../../../containers';
import { ProviderRequestError } from '../../../core/errors/providerError';
import { formatHostname } from '../../../core/network/hostname';
import type { AccountScope } from '../../../core/scope/providerScope';
import { getTranslator } from '../../../i18n';
import type { Clock } from '../../../services/appServices';
import { setAutoRenew, type DomainRegistration } from '../../../services/provider/registrations';
import { registrationQuery, registrationsQuery } from './queries';

const t = getTranslator('domainRegistrations');

export function buildAutoRenewConfirmation(
  scope: AccountScope,
  registration: DomainRegistration,
  clock: Pick<Clock, 'sleep'>,
): ChangeConfirmation {
  const isEnabled = !registration.auto_renew;
  const operation = isEnabled ? 'enable' : 'disable';
  const name = formatHostname(registration.domain_name);
  return {
    title: t(`${operation}.title`, { name }),
    message: t(`${operation}.message`, { name }),
    emphasis: [name],
    warning: t(`${operation}.warning`),
    confirmLabel: t(`${operation}.action`),
    icon: RefreshCw,
    isDestructive: !isEnabled,
    change: {
      scope,
      permission: 'registrar.edit',
      summary: t(`${operation}.activity`, { name }),
      invalidates: [registrationsQuery, registrationQuery],
      async sendRequest(client) {
        const { state, error } = await setAutoRenew(client, clock, {
          accountId: scope.accountId,
          domainName: registration.domain_name,
          isEnabled,
        });
        if (state !== 'succeeded') {
          throw new ProviderRequestError({
            kind: 'rejected',
            message: state === 'action_required' ? t('actionRequired') : error?.message,
          });
        }
      },
    },
    successMessage: t(`${operation}.done`),
  };
}
