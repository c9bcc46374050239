import { usePreventRemoveContext } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { ConfirmDialog, useHasOpenSheet } from '../components';
import { useAppDispatch, useAppSelector } from '../hooks';
import { getTranslator } from '../i18n';
import { selectMayRequireUnlock } from '../store/lock/lockSelectors';
import {
  navigationRequestHandled,
  screensDiscarded,
} from '../store/navigation/navigationRequestSlice';
import { useNavigationRequests } from './useNavigationRequests';

const t = getTranslator('device');
const tForms = getTranslator('forms');

function useHasEditedForm(): boolean {
  return Object.keys(usePreventRemoveContext().preventedRoutes).length > 0;
}

/** Holds the pending request behind the Lock Screen, an open dialog and an edited form. */
export function NavigationRequestHandler(): null {
  const request = useAppSelector(state => state.navigationRequest.pending);
  const mayRequireUnlock = useAppSelector(selectMayRequireUnlock);
  const hasOpenSheet = useHasOpenSheet();
  const hasEditedForm = useHasEditedForm();
  useNavigationRequests(mayRequireUnlock || hasOpenSheet || hasEditedForm ? null : request);
  return null;
}

/**
 * Asks before the pending request discards an edited form. `DiscardGuard` cannot, because a
 * connection or account switch removes screens without a `beforeRemove` event.
 */
export function DiscardForRequestDialog(): ReactElement {
  const dispatch = useAppDispatch();
  const request = useAppSelector(state => state.navigationRequest.pending);
  const hasEditedForm = useHasEditedForm();
  const [isDiscardConfirmed, setIsDiscardConfirmed] = useState(false);

  return (
    <ConfirmDialog
      isVisible={request !== null && hasEditedForm && !isDiscardConfirmed}
      isDestructive
      title={tForms('discard.title')}
      message={t('discardForRequest.message')}
      confirmLabel={t('discardForRequest.confirm')}
      cancelLabel={tForms('discard.cancel')}
      onClose={() => dispatch(navigationRequestHandled())}
      onConfirm={() => setIsDiscardConfirmed(true)}
      onHidden={() => {
        if (isDiscardConfirmed) {
          dispatch(screensDiscarded());
        }
      }}
    />
  );
}
