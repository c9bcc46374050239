import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Power from 'lucide-react-native/icons/power';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';

import { ChangeRow, ChangeSection, type ChangeConfirmation } from '../../../containers';
import type { AccountScope } from '../../../core/scope/providerScope';
import { getTranslator } from '../../../i18n';
import type { ServiceToken } from '../../../services/provider/serviceTokens';
import { ConfirmationRow, DeleteResourceRow, useOpenPage } from '../../shared';
import { buildDeleteChange, buildRenewChange, buildToggleChange } from './changes';
import { isLeaked } from './presentation';
import { rotationFormPage } from './RotationForm';

const t = getTranslator('serviceTokens');

function getConfirmationText(
  action: 'renew' | 'enable' | 'disable' | 'remove',
  { name }: ServiceToken,
): Omit<ChangeConfirmation, 'change'> {
  return {
    title: t(`${action}.title`, { name }),
    message: t(`${action}.message`),
    confirmLabel: t(`${action}.action`),
    successMessage: t(`${action}.done`),
  };
}

export function ServiceTokenActions({
  scope,
  token,
}: {
  scope: AccountScope;
  token: ServiceToken;
}): ReactElement {
  const openPage = useOpenPage();
  const isDisabled = token.enabled === false;
  return (
    <ChangeSection>
      {Boolean(token.expires_at) && (
        <ConfirmationRow
          confirmation={{
            ...getConfirmationText('renew', token),
            icon: CalendarPlus,
            change: buildRenewChange(scope, token),
          }}
        />
      )}
      <ChangeRow
        scope={scope}
        permission="accessServiceTokens.edit"
        icon={RefreshCw}
        title={t('rotate.action')}
        onPress={() => openPage(rotationFormPage, { scope, token })}
      />
      <ConfirmationRow
        disabledReason={isLeaked(token) ? t('rotateFirst') : undefined}
        confirmation={{
          ...getConfirmationText(isDisabled ? 'enable' : 'disable', token),
          icon: Power,
          change: buildToggleChange(scope, token, isDisabled),
        }}
      />
      <DeleteResourceRow
        {...getConfirmationText('remove', token)}
        typedName={token.name}
        change={buildDeleteChange(scope, token)}
      />
    </ChangeSection>
  );
}
