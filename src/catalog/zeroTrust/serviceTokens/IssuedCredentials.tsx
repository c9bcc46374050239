import type { ReactElement } from 'react';

import { Banner, RowGroup, Section, ValueRow } from '../../../components';
import { useCopyToClipboard } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import type { IssuedServiceToken } from '../../../services/provider/serviceTokens';
import { SecretValue } from '../../shared';

const t = getTranslator('serviceTokens');

export function IssuedCredentials({ token }: { token: IssuedServiceToken }): ReactElement {
  const copyToClipboard = useCopyToClipboard();
  return (
    <Section title={t('credentials.title')} footnote={t('credentials.usage')}>
      <Banner tone="warning" message={t('credentials.warning')} />
      <RowGroup>
        <ValueRow
          label={t('fields.clientId')}
          value={token.client_id}
          isMonospace
          onCopy={copyToClipboard}
        />
        <SecretValue label={t('fields.clientSecret')} value={token.client_secret ?? ''} />
      </RowGroup>
    </Section>
  );
}
