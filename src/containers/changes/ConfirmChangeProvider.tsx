import {
  createContext,
  use,
  useCallback,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';

import { Banner, ConfirmDialog, type Confirmation } from '../../components';
import { useChange, useChangeAvailability, useToast } from '../../hooks';
import type { Change, ChangeOutcome } from '../../store/changes/change';
import { RateLimitBanner } from '../states/StatusBanners';
import { AccountNote } from './AccountNote';
import { ChangeErrorBanner } from './ChangeErrorBanner';

export interface ChangeConfirmation<Result = unknown> extends Confirmation {
  change: Change<Result>;
  /** A real risk of the change. */
  warning?: string;
  details?: ReactNode;
  successMessage: string;
  /** Called once the dialog has closed, so it may navigate. */
  onSuccess?(result: Result): void;
}

type ConfirmChange = <Result>(confirmation: ChangeConfirmation<Result>) => void;

const ConfirmChangeContext = createContext<ConfirmChange | null>(null);

interface ConfirmChangeDialogProps {
  confirmation: ChangeConfirmation;
  onHidden: () => void;
}

function ConfirmChangeDialog({ confirmation, onHidden }: ConfirmChangeDialogProps): ReactElement {
  const { change, warning, details, successMessage } = confirmation;
  const showToast = useToast();
  const availability = useChangeAvailability(change.scope, change.permission);
  const { isSending, sendChange } = useChange();
  const [isCancelled, setIsCancelled] = useState(false);
  const [outcome, setOutcome] = useState<ChangeOutcome | null>(null);

  function handleConfirm(): void {
    setOutcome(null);
    void sendChange(change).then(setOutcome);
  }

  function handleHidden(): void {
    onHidden();
    if (outcome?.status === 'success') {
      showToast(successMessage);
      confirmation.onSuccess?.(outcome.result);
    }
  }

  return (
    <ConfirmDialog
      {...confirmation}
      isVisible={!isCancelled && outcome?.status !== 'success'}
      availability={availability}
      isConfirming={isSending}
      onConfirm={handleConfirm}
      onClose={() => setIsCancelled(true)}
      onHidden={handleHidden}
    >
      {isSending && <RateLimitBanner />}
      {outcome?.status === 'failure' && (
        <ChangeErrorBanner error={outcome.error} permission={change.permission} />
      )}
      <AccountNote scope={change.scope} />
      {details}
      {warning !== undefined && <Banner tone="warning" message={warning} />}
    </ConfirmDialog>
  );
}

/** Hosts a screen's confirm dialog. The dialog keeps the change as it was when it opened. */
export function ConfirmChangeProvider({ children }: PropsWithChildren): ReactElement {
  const [confirmation, setConfirmation] = useState<ChangeConfirmation | null>(null);
  const confirmChange = useCallback<ConfirmChange>(
    requested => setConfirmation(current => current ?? requested),
    [],
  );
  return (
    <ConfirmChangeContext value={confirmChange}>
      {children}
      {confirmation && (
        <ConfirmChangeDialog confirmation={confirmation} onHidden={() => setConfirmation(null)} />
      )}
    </ConfirmChangeContext>
  );
}

/** Returns a function that asks for confirmation, sends the change and reports its outcome. */
export function useConfirmChange(): ConfirmChange {
  const confirmChange = use(ConfirmChangeContext);
  if (confirmChange === null) {
    throw new Error('useConfirmChange requires a ConfirmChangeProvider ancestor');
  }
  return confirmChange;
}
