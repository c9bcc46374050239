import DatabaseX from 'lucide-react-native/icons/database-x';
import { useState, type ReactElement } from 'react';

import { Banner, ConfirmDialog, MessageState, Screen, TextButton } from '../../components';
import { useExclusiveTask, useServices } from '../../hooks';
import { getTranslator } from '../../i18n';
import { deleteStoredData } from '../../store/persistence/storageCleanup';
import { sizes } from '../../theme';

const t = getTranslator('device');

interface StorageErrorScreenProps {
  isRetrying: boolean;
  hasRetried: boolean;
  onRetry: () => void;
}

/** Replaces the whole app while the user data, and with it the App Lock preference, is unreadable. */
export function StorageErrorScreen({
  isRetrying,
  hasRetried,
  onRetry,
}: StorageErrorScreenProps): ReactElement {
  const services = useServices();
  const { isRunning, runTask } = useExclusiveTask();
  const [resetStatus, setResetStatus] = useState<'idle' | 'confirming' | 'failed' | 'done'>('idle');

  async function resetApp(): Promise<void> {
    try {
      await deleteStoredData(services);
      setResetStatus('done');
    } catch {
      setResetStatus('failed');
    }
  }

  return (
    <Screen hasTopInset maxContentWidth={sizes.dialog}>
      <MessageState
        icon={DatabaseX}
        tone="danger"
        title={t('storage.title')}
        message={t('storage.message')}
        action={{ label: t('storage.retry'), isLoading: isRetrying, onPress: onRetry }}
      >
        <TextButton
          label={t('storage.reset')}
          color="danger"
          isDisabled={isRetrying}
          onPress={() => setResetStatus('confirming')}
        />
      </MessageState>
      {hasRetried && !isRetrying && (
        <Banner isAlert tone="danger" message={t('storage.retryFailed')} />
      )}
      <ConfirmDialog
        isVisible={resetStatus === 'confirming' || resetStatus === 'failed'}
        isDestructive
        isConfirming={isRunning}
        title={t('storage.resetTitle')}
        message={t('storage.resetMessage')}
        confirmLabel={t('storage.resetConfirm')}
        onConfirm={() => void runTask(resetApp)}
        onClose={() => setResetStatus('idle')}
        onHidden={() => {
          if (resetStatus === 'done') {
            onRetry();
          }
        }}
      >
        {resetStatus === 'failed' && (
          <Banner isAlert tone="danger" message={t('storage.resetFailed')} />
        )}
      </ConfirmDialog>
    </Screen>
  );
}
