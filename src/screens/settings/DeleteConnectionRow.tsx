import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';

import { Banner, ConfirmDialog, ListRow } from '../../components';
import type { Connection } from '../../core/connection/connection';
import { useAppDispatch, useAppNavigation, useAppSelector, useToast } from '../../hooks';
import { getTranslator } from '../../i18n';
import { selectConnections } from '../../store/connections/connectionsSlice';
import { removeConnection } from '../../store/connections/connectionThunks';

const t = getTranslator('settings');

export function DeleteConnectionRow({ connection }: { connection: Connection }): ReactElement {
  const { id, label } = connection;
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const isOnlyConnection = useAppSelector(selectConnections).length === 1;
  const [status, setStatus] = useState<'closed' | 'open' | 'confirmed'>('closed');

  // The deletion unmounts this screen, so it waits until the dialog has closed.
  function handleHidden(): void {
    if (status !== 'confirmed') {
      return;
    }
    navigation.goBack();
    dispatch(removeConnection(id)).then(
      () => showToast(t('connection.deleted', { label })),
      () => showToast(t('connection.deleteFailed', { label }), 'failure'),
    );
  }

  return (
    <>
      <ListRow
        icon={Trash2}
        iconTone="danger"
        title={t('connection.delete')}
        titleColor="danger"
        hasChevron={false}
        onPress={() => setStatus('open')}
      />
      <ConfirmDialog
        isVisible={status === 'open'}
        isDestructive
        icon={Trash2}
        title={t('connection.deleteTitle', { label })}
        message={t('connection.deleteMessage', { label })}
        emphasis={[label]}
        confirmLabel={t('connection.delete')}
        onConfirm={() => setStatus('confirmed')}
        onClose={() => setStatus('closed')}
        onHidden={handleHidden}
      >
        {isOnlyConnection && <Banner tone="warning" message={t('connection.deleteLastWarning')} />}
      </ConfirmDialog>
    </>
  );
}
