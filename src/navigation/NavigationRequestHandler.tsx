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

/**
 * Holds the pending request behind the Lock Screen and an open dialog. It asks about edited forms
 * itself, because a connection or account switch removes screens without a `beforeRemove` event.
 */
export function NavigationRequestHandler(): ReactElement {
  const dispatch = useAppDispatch();
  const request = useAppSelector(state => state.navigationRequest.pending);
  const mayRequireUnlock = useAppSelector(selectMayRequireUnlock);
  const hasOpenSheet = useHasOpenSheet();
  const hasEditedForm = Object.keys(usePreventRemoveContext().preventedRoutes).length > 0;
  const [isDiscardConfirmed, setIsDiscardConfirmed] = useState(false);
  useNavigationRequests(mayRequireUnlock || hasOpenSheet || hasEditedForm ? null : request);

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
