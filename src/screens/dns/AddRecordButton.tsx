import type { ReactElement } from 'react';

import type { ButtonProps } from '../../components';
import { ScopedChangeButton } from '../../containers';
import type { ZoneScope } from '../../core/scope/providerScope';
import { useAppNavigation } from '../../hooks';
import { getTranslator } from '../../i18n';

const t = getTranslator('dns');

export function AddRecordButton({
  scope,
  size,
}: { scope: ZoneScope } & Pick<ButtonProps, 'size'>): ReactElement {
  const navigation = useAppNavigation();
  return (
    <ScopedChangeButton
      scope={scope}
      permission="dns.edit"
      label={t('addRecord')}
      size={size}
      onPress={() => navigation.navigate('DnsRecordForm', { scope })}
    />
  );
}
