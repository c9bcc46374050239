import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';

import type { ChangeConfirmation } from '../../../containers';
import { useAppNavigation } from '../../../hooks';
import { ConfirmationRow } from './ConfirmationRow';

interface DeleteResourceRowProps extends Omit<
  ChangeConfirmation,
  'icon' | 'isDestructive' | 'onSuccess'
> {
  disabledReason?: string;
}

/** Deletes the resource of a detail page, and closes the page. */
export function DeleteResourceRow({
  disabledReason,
  ...confirmation
}: DeleteResourceRowProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <ConfirmationRow
      confirmation={{ ...confirmation, icon: Trash2, isDestructive: true }}
      disabledReason={disabledReason}
      onSuccess={() => navigation.goBack()}
    />
  );
}
