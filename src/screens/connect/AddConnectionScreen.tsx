import type { ReactElement } from 'react';

import { ModalFrame } from '../../components';
import { getTranslator } from '../../i18n';
import type { ScreenProps } from '../../types/routes';
import { ConnectionForm } from './ConnectionForm';

const t = getTranslator('connect');

export function AddConnectionScreen({ navigation }: ScreenProps<'AddConnection'>): ReactElement {
  return (
    <ModalFrame title={t('addTitle')} onClose={() => navigation.goBack()}>
      <ConnectionForm />
    </ModalFrame>
  );
}
