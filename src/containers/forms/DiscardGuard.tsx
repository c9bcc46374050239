import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';

import { ConfirmDialog, type Confirmation } from '../../components';
import { useAppNavigation } from '../../hooks';
import { getTranslator } from '../../i18n';

const t = getTranslator('forms');

interface DiscardGuardProps {
  isActive: boolean;
  /** Keeps the screen without asking, while closing it would lose the result of a request. */
  isRemovalBlocked?: boolean;
  /** Replaces the question about discarding edits. */
  confirmation?: Confirmation;
}

/** While `isActive`, asks before its screen is removed by Cancel, the back button or a link. */
export function DiscardGuard({
  isActive,
  isRemovalBlocked = false,
  confirmation,
}: DiscardGuardProps): ReactElement {
  const navigation = useAppNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const confirmedAction = useRef<NavigationAction>(null);
  usePreventRemove(isActive || isRemovalBlocked, ({ data }) => {
    if (!isRemovalBlocked) {
      setBlockedAction(data.action);
    }
  });

  return (
    <ConfirmDialog
      isVisible={blockedAction !== null}
      isDestructive
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      {...confirmation}
      onClose={() => setBlockedAction(null)}
      onConfirm={() => {
        confirmedAction.current = blockedAction;
        setBlockedAction(null);
      }}
      onHidden={() => {
        if (confirmedAction.current !== null) {
          navigation.dispatch(confirmedAction.current);
        }
      }}
    />
  );
}
