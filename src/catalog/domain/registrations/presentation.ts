import { getTranslator } from '../../../i18n';
import type { DomainRegistration } from '../../../services/provider/registrations';
import { defineStatuses, getDaysLeft, type StatusDescription } from '../../shared';

const t = getTranslator('domainRegistrations');

const WARNING_DAY_COUNT = 30;

const describeStatus = defineStatuses(
  {
    renewing: 'success',
    manual: 'neutral',
    expiring: 'warning',
    registration_pending: 'accent',
    transfer_pending: 'accent',
    expired: 'danger',
    suspended: 'danger',
    redemption_period: 'danger',
    pending_delete: 'danger',
  },
  (key, part) => t(`statuses.${key}.${part}`),
);

export function describeRegistrationStatus(registration: DomainRegistration): StatusDescription {
  if (registration.status !== 'active') {
    return describeStatus(registration.status);
  }
  if (registration.auto_renew) {
    return describeStatus('renewing');
  }
  return describeStatus(
    getDaysLeft(registration.expires_at) <= WARNING_DAY_COUNT ? 'expiring' : 'manual',
  );
}
