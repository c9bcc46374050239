import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';

import { ChangeRow, useConfirmChange, type ChangeConfirmation } from '../../../containers';
import { useAppNavigation } from '../../../hooks';

type DeleteRowProps = Omit<ChangeConfirmation, 'icon' | 'isDestructive' | 'onSuccess'>;

/** A `ChangeRow` that confirms the deletion of the page's resource, and then closes the page. */
export function DeleteRow(confirmation: DeleteRowProps): ReactElement {
  const { change, confirmLabel } = confirmation;
  const navigation = useAppNavigation();
  const confirmChange = useConfirmChange();
  return (
    <ChangeRow
      scope={change.scope}
      permission={change.permission}
      icon={Trash2}
      title={confirmLabel}
      isDestructive
      onPress={() =>
        confirmChange({
          ...confirmation,
          icon: Trash2,
          isDestructive: true,
          onSuccess: () => navigation.goBack(),
        })
      }
    />
  );
}
