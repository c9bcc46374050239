import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';

import { Banner } from '../../components';
import type { ProviderError } from '../../core/errors/providerError';
import type { Permission } from '../../core/permissions/permission';
import { useCopyToClipboard } from '../../hooks';
import { describeError } from '../../i18n/describeError';

interface ChangeErrorBannerProps {
  error: ProviderError;
  permission?: Permission;
}

export function ChangeErrorBanner({ error, permission }: ChangeErrorBannerProps): ReactElement {
  const copyToClipboard = useCopyToClipboard();
  const { title, message, reference } = describeError(error, permission);
  return (
    <Banner
      isAlert
      tone={error.isOutcomeUnknown ? 'warning' : 'danger'}
      title={title}
      message={message}
      action={
        reference === undefined
          ? undefined
          : { label: reference, icon: Copy, onPress: () => copyToClipboard(reference) }
      }
    />
  );
}
