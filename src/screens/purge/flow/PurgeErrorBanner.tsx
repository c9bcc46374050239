import type { ReactElement } from 'react';

import { Banner } from '../../../components';
import { ChangeErrorBanner } from '../../../containers';
import type { ProviderError } from '../../../core/errors/providerError';
import { getTranslator } from '../../../i18n';
import { PURGE_PERMISSION } from '../purgeChange';

const t = getTranslator('purge');
const tErrors = getTranslator('errors');

/**
 * A purge is idempotent and its result cannot be read, so an unknown outcome advises a repeat.
 * `error` is absent when the process ended before the response arrived.
 */
export function PurgeErrorBanner({ error }: { error: ProviderError | undefined }): ReactElement {
  if (error && !error.isOutcomeUnknown) {
    return <ChangeErrorBanner error={error} permission={PURGE_PERMISSION} />;
  }
  const cause = error ? tErrors(`${error.kind}.title`) : t('result.interrupted');
  return (
    <Banner
      isAlert
      tone="warning"
      title={tErrors('outcomeUnknown.title')}
      message={t('result.safeToRepeat', { cause })}
    />
  );
}
