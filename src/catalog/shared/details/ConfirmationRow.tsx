import type { ReactElement } from 'react';

import { ChangeRow, useConfirmChange, type ChangeConfirmation } from '../../../containers';

interface ConfirmationRowProps {
  confirmation: ChangeConfirmation;
  subtitle?: string;
  /** Disables the row, and replaces `subtitle`. */
  disabledReason?: string;
  onSuccess?: () => void;
}

/** A `ChangeRow` that opens `confirmation`, and takes its label, icon and permission from it. */
export function ConfirmationRow({
  confirmation,
  subtitle,
  disabledReason,
  onSuccess,
}: ConfirmationRowProps): ReactElement {
  const confirmChange = useConfirmChange();
  const { change, confirmLabel, icon, isDestructive } = confirmation;
  return (
    <ChangeRow
      scope={change.scope}
      permission={change.permission}
      icon={icon}
      title={confirmLabel}
      subtitle={disabledReason ?? subtitle}
      isDisabled={disabledReason !== undefined}
      isDestructive={isDestructive}
      onPress={() => confirmChange({ onSuccess, ...confirmation })}
    />
  );
}
