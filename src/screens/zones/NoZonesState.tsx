import Globe from 'lucide-react-native/icons/globe';
import type { ReactElement } from 'react';

import { MessageState, TextButton } from '../../components';
import { useAccountScope, useAppNavigation, useScopeNames } from '../../hooks';
import { getTranslator } from '../../i18n';

const t = getTranslator('zones');

export function NoZonesState(): ReactElement {
  const navigation = useAppNavigation();
  const { accountName } = useScopeNames(useAccountScope());
  return (
    <MessageState
      icon={Globe}
      title={t('empty.title')}
      message={
        accountName === '' ? t('empty.message') : t('empty.messageInAccount', { accountName })
      }
      action={{
        label: t('empty.reviewPermissions'),
        onPress: () => navigation.navigate('Permissions'),
      }}
    >
      <TextButton label={t('addById.action')} onPress={() => navigation.navigate('AddZoneById')} />
    </MessageState>
  );
}
