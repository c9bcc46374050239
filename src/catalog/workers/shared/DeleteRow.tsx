import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';

import type { ChangeConfirmation } from '../../../containers';
import { useAppNavigation } from '../../../hooks';
import { ConfirmationRow } from '../../shared/ConfirmationRow';

type DeleteRowProps = Omit<ChangeConfirmation, 'icon' | 'isDestructive' | 'onSuccess'>;

/** Confirms the deletion of the page's resource, and then closes the page. */
export function DeleteRow(confirmation: DeleteRowProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <ConfirmationRow
      confirmation={{ ...confirmation, icon: Trash2, isDestructive: true }}
      onSuccess={() => navigation.goBack()}
    />
  );
}
