import isEqual from 'fast-deep-equal';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useRef, useState, type ReactElement } from 'react';

import {
  Button,
  ConfirmDialog,
  ListRow,
  ModalFrame,
  NotFoundState,
  RowGroup,
  Screen,
} from '../../../components';
import { DiscardGuard, useCloseOnSuccess } from '../../../containers';
import { addRequestToDraft, EMPTY_PURGE_DRAFT } from '../../../core/purge/purgeDraft';
import type { Zone } from '../../../core/zone/zone';
import { useAppDispatch, useAppSelector, useZone } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import {
  purgeSaved,
  savedPurgeRemoved,
  selectSavedPurges,
  type SavedPurge,
} from '../../../store/purge/savedPurgesSlice';
import type { ScreenProps } from '../../../types/routes';
import { PurgeEditorFields, PurgeSettingRows } from '../editor/PurgeEditorFields';
import { getTextFixes } from '../editor/textFixes';
import { usePurgeEditor } from '../editor/usePurgeEditor';
import { SavedPurgeNameField, useSavedPurgeNameForm } from './SavedPurgeNameField';

const t = getTranslator('purge');
const tCommon = getTranslator('common');

/** `onRemove` is called once the dialog has closed, so it may navigate. */
function RemoveRow({ name, onRemove }: { name: string; onRemove: () => void }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const isConfirmed = useRef(false);
  return (
    <>
      <RowGroup>
        <ListRow
          icon={Trash2}
          iconTone="danger"
          title={t('saved.remove')}
          titleColor="danger"
          hasChevron={false}
          onPress={() => setIsOpen(true)}
        />
      </RowGroup>
      <ConfirmDialog
        isVisible={isOpen}
        isDestructive
        icon={Trash2}
        title={t('saved.removeTitle', { name })}
        message={t('saved.removeMessage')}
        confirmLabel={tCommon('remove')}
        onClose={() => setIsOpen(false)}
        onConfirm={() => {
          isConfirmed.current = true;
          setIsOpen(false);
        }}
        onHidden={() => {
          if (isConfirmed.current) {
            onRemove();
          }
        }}
      />
    </>
  );
}

function SavedPurgeForm({
  zone,
  savedPurge,
}: {
  zone: Zone;
  savedPurge: SavedPurge;
}): ReactElement {
  const dispatch = useAppDispatch();
  const nameForm = useSavedPurgeNameForm(zone, savedPurge);
  const [initialDraft] = useState(() =>
    addRequestToDraft(EMPTY_PURGE_DRAFT, savedPurge.request, zone.name),
  );
  const [draft, setDraft] = useState(initialDraft);
  const [successMessage, setSuccessMessage] = useState('');
  const { mode } = savedPurge.request;
  const editor = usePurgeEditor({ zone, mode, draft, onDraftChange: setDraft });
  const hasSucceeded = successMessage !== '';
  const hasChanges = nameForm.formState.isDirty || !isEqual(draft, initialDraft);
  useCloseOnSuccess(hasSucceeded, successMessage);

  const savePurge = nameForm.handleSubmit(({ name }) => {
    dispatch(purgeSaved({ ...savedPurge, name, request: editor.request }));
    setSuccessMessage(t('saved.savedMessage'));
  });

  function removePurge(): void {
    dispatch(savedPurgeRemoved(savedPurge.id));
    setSuccessMessage(t('saved.removedMessage'));
  }

  return (
    <Screen
      footer={
        <Button
          label={t(editor.isValid ? 'saved.save' : 'saved.fixLines')}
          isDisabled={!editor.isValid}
          onPress={() => void savePurge()}
        />
      }
    >
      <SavedPurgeNameField
        form={nameForm}
        hint={t('saved.zoneHint', { zoneName: zone.displayName })}
      />
      <PurgeEditorFields editor={editor} getFixes={getTextFixes} />
      <PurgeSettingRows editor={editor} />
      <RemoveRow name={savedPurge.name} onRemove={removePurge} />
      <DiscardGuard isActive={hasChanges && !hasSucceeded} />
    </Screen>
  );
}

export function SavedPurgeFormScreen({
  navigation,
  route: { params },
}: ScreenProps<'SavedPurgeForm'>): ReactElement {
  const zone = useZone(params.scope);
  const savedPurges = useAppSelector(selectSavedPurges);
  // Read once, so that the form stays on screen while it closes after a removal.
  const [savedPurge] = useState(() => savedPurges.find(({ id }) => id === params.savedPurgeId));
  return (
    <ModalFrame title={t('saved.editTitle')} onClose={navigation.goBack}>
      {zone && savedPurge ? (
        <SavedPurgeForm zone={zone} savedPurge={savedPurge} />
      ) : (
        <Screen>
          <NotFoundState />
        </Screen>
      )}
    </ModalFrame>
  );
}
