import type { ReactElement } from 'react';

import { ChangeButton, type ButtonProps } from '../../components';
import type { ZoneScope } from '../../core/scope/providerScope';
import { useAppNavigation, useChangeAvailability } from '../../hooks';
import { getTranslator } from '../../i18n';

const t = getTranslator('dns');

/** Offline it still opens the form, where a record can be prepared and Save is disabled. */
export function AddRecordButton({
  scope,
  size,
}: { scope: ZoneScope } & Pick<ButtonProps, 'size'>): ReactElement {
  const navigation = useAppNavigation();
  const { permission, blocker } = useChangeAvailability(scope, 'dns.edit');
  return (
    <ChangeButton
      availability={{ permission, blocker: blocker === 'offline' ? null : blocker }}
      label={t('addRecord')}
      size={size}
      onPress={() => navigation.navigate('DnsRecordForm', { scope })}
    />
  );
}
