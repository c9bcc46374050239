import { nanoid } from '@reduxjs/toolkit';
import { useState, type ReactElement } from 'react';

import { Button, Sheet } from '../../../components';
import type { PurgeRequest } from '../../../core/purge/purgeRequest';
import { useAppDispatch, useConnectionId, useToast } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import { purgeSaved } from '../../../store/purge/savedPurgesSlice';
import type { PurgeSheetProps } from '../flow/purgeSheetProps';
import { RequestDetails } from '../flow/RequestDetails';
import { SavedPurgeNameField, useSavedPurgeNameForm } from './SavedPurgeNameField';

const t = getTranslator('purge');
const tCommon = getTranslator('common');

export function SavePurgeSheet({
  zone,
  request,
  ...sheetProps
}: PurgeSheetProps & { request: PurgeRequest }): ReactElement {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const connectionId = useConnectionId();
  const form = useSavedPurgeNameForm(zone);
  // One id per sheet, so that a double tap saves once.
  const [id] = useState(() => nanoid());
  const savePurge = form.handleSubmit(({ name }) => {
    dispatch(purgeSaved({ id, connectionId, zoneId: zone.id, name, request }));
    showToast(t('saved.savedMessage'));
    sheetProps.onClose();
  });
  return (
    <Sheet
      {...sheetProps}
      title={t('saved.saveTitle')}
      footer={
        <>
          <Button label={t('saved.save')} onPress={() => void savePurge()} />
          <Button variant="secondary" label={tCommon('cancel')} onPress={sheetProps.onClose} />
        </>
      }
    >
      <SavedPurgeNameField
        form={form}
        hint={t('saved.saveHint')}
        onSubmitEditing={() => void savePurge()}
      />
      <RequestDetails request={request} />
    </Sheet>
  );
}
