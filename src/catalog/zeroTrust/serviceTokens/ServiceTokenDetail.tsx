import KeySquare from 'lucide-react-native/icons/key-square';
import type { ReactElement } from 'react';

import { ResourceHeading, RowGroup, Section, Text, ValueRow } from '../../../components';
import type { AccountScope } from '../../../core/scope/providerScope';
import { useCopyToClipboard, useProviderQuery, useScreenTitle } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import { formatDate } from '../../../i18n/format';
import { definePage, ExpiryCard, ResourceDetail, useOpenPage } from '../../shared';
import { formatAccessDuration } from '../durations';
import {
  describeTokenStatus,
  formatExpiry,
  formatLastUse,
  getRemainingRatio,
} from './presentation';
import { serviceTokensQuery } from './queries';
import { ServiceTokenActions } from './ServiceTokenActions';
import { serviceTokenFormPage } from './ServiceTokenForm';

const t = getTranslator('serviceTokens');
const tCommon = getTranslator('common');

function ServiceTokenDetail({
  scope,
  tokenId,
}: {
  scope: AccountScope;
  tokenId: string;
}): ReactElement {
  const openPage = useOpenPage();
  const copyToClipboard = useCopyToClipboard();
  useScreenTitle(t('detailTitle'));

  return (
    <ResourceDetail
      scope={scope}
      query={useProviderQuery(serviceTokensQuery, scope)}
      selectResource={tokens => tokens.find(({ id }) => id === tokenId)}
      getMainAction={token => ({
        label: t('edit'),
        permission: 'accessServiceTokens.edit',
        onPress: () => openPage(serviceTokenFormPage, { scope, token }),
      })}
    >
      {token => (
        <>
          <ResourceHeading
            icon={KeySquare}
            title={token.name}
            status={describeTokenStatus(token)}
            caption={formatLastUse(token)}
            explanation={describeTokenStatus(token).explanation}
          />
          {Boolean(token.expires_at) && (
            <ExpiryCard
              expiresAt={token.expires_at}
              remainingRatio={getRemainingRatio(token)}
              tone={describeTokenStatus(token).tone}
            >
              <Text isStrong>{formatExpiry(token)}</Text>
            </ExpiryCard>
          )}
          <Section title={tCommon('details')}>
            <RowGroup>
              <ValueRow
                label={t('fields.clientId')}
                value={token.client_id}
                isMonospace
                onCopy={copyToClipboard}
              />
              <ValueRow label={t('fields.duration')} value={formatAccessDuration(token.duration)} />
              <ValueRow label={tCommon('created')} value={formatDate(token.created_at)} />
            </RowGroup>
          </Section>
          <ServiceTokenActions scope={scope} token={token} />
        </>
      )}
    </ResourceDetail>
  );
}

export const serviceTokenDetailPage = definePage('serviceTokenDetail', ServiceTokenDetail);
