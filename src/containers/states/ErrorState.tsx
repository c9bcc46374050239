import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import Copy from 'lucide-react-native/icons/copy';
import Gem from 'lucide-react-native/icons/gem';
import Hourglass from 'lucide-react-native/icons/hourglass';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import PowerOff from 'lucide-react-native/icons/power-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';

import {
  ListSkeleton,
  MessageState,
  TextButton,
  useAnnouncement,
  type MessageStateProps,
} from '../../components';
import type { ProviderError, ProviderErrorKind } from '../../core/errors/providerError';
import { getPermissionName, type Permission } from '../../core/permissions/permission';
import { useCopyToClipboard, type QueryResult } from '../../hooks';
import { getTranslator } from '../../i18n';
import { describeError } from '../../i18n/describeError';

const t = getTranslator('common');

type Appearance = Pick<MessageStateProps, 'icon' | 'tone'>;

const DEFAULT_APPEARANCE: Appearance = { icon: CloudAlert, tone: 'danger' };
const APPEARANCES: Partial<Record<ProviderErrorKind, Appearance>> = {
  offline: { icon: WifiOff, tone: 'warning' },
  timeout: { icon: WifiOff, tone: 'warning' },
  connectionFailed: { icon: WifiOff, tone: 'warning' },
  rateLimited: { icon: Hourglass, tone: 'warning' },
  lockedOut: { icon: Hourglass, tone: 'warning' },
  permissionDenied: { icon: Lock, tone: 'warning' },
  userTokenRequired: { icon: KeyRound, tone: 'neutral' },
  notEnabled: { icon: PowerOff, tone: 'neutral' },
  planRestricted: { icon: Gem, tone: 'neutral' },
};

interface ErrorStateProps {
  error: ProviderError;
  permission?: Permission | null;
  /** Replaces the standard explanation of `error`. */
  message?: string;
  onRetry?: () => Promise<unknown>;
}

export function ErrorState({ error, permission, message, onRetry }: ErrorStateProps): ReactElement {
  const copyToClipboard = useCopyToClipboard();
  const { title, reference, ...description } = describeError(error, permission);
  const appearance = APPEARANCES[error.kind] ?? DEFAULT_APPEARANCE;
  const missingPermission = error.kind === 'permissionDenied' ? permission : null;
  const retryLabel = t(
    missingPermission || appearance.tone === 'neutral' ? 'change.checkAgain' : 'retry',
  );
  useAnnouncement(title);
  return (
    <MessageState
      {...appearance}
      title={title}
      message={message ?? description.message}
      action={onRetry && { label: retryLabel, onPress: () => void onRetry() }}
    >
      {missingPermission ? (
        <TextButton
          icon={Copy}
          label={t('change.copyPermission')}
          onPress={() => copyToClipboard(getPermissionName(missingPermission))}
        />
      ) : (
        reference !== undefined && (
          <TextButton
            icon={Copy}
            color="textSubtle"
            label={reference}
            onPress={() => copyToClipboard(reference)}
          />
        )
      )}
    </MessageState>
  );
}

/** What a screen shows while `query` has no data: its error, or `skeleton`. */
export function QueryFallback({
  query,
  skeleton = <ListSkeleton />,
}: {
  query: QueryResult;
  skeleton?: ReactElement;
}): ReactElement {
  return query.error ? (
    <ErrorState error={query.error} permission={query.permission} onRetry={query.refetch} />
  ) : (
    skeleton
  );
}
