import Building2 from 'lucide-react-native/icons/building-2';
import type { ReactElement } from 'react';

import { HStack, Icon, Text } from '../../components';
import type { ProviderScope } from '../../core/scope/providerScope';
import { useScopeNames } from '../../hooks';
import { getTranslator } from '../../i18n';

const t = getTranslator('common');

/** Names the account of a change, where the user has several. */
export function AccountNote({ scope }: { scope: ProviderScope }): ReactElement | null {
  const { accountName, hasSeveralAccounts } = useScopeNames(scope);
  if (!hasSeveralAccounts || accountName === '') {
    return null;
  }
  return (
    <HStack>
      <Icon icon={Building2} size="medium" />
      <Text variant="secondary" color="textMuted">
        {t('change.inAccount', { accountName })}
      </Text>
    </HStack>
  );
}
