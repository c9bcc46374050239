import KeySquare from 'lucide-react-native/icons/key-square';
import type { ReactElement } from 'react';

import {
  Card,
  HStack,
  Meter,
  ResourceHeading,
  RowGroup,
  Section,
  Text,
  ValueRow,
  VStack,
} from '../../../components';
import type { AccountScope } from '../../../core/scope/providerScope';
import { useCopyToClipboard, useProviderQuery, useScreenTitle } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import { formatDate } from '../../../i18n/format';
import type { ServiceToken } from '../../../services/provider/serviceTokens';
import { definePage, ResourceDetail, useOpenPage } from '../../shared';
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

function ExpiryCard({ token }: { token: ServiceToken }): ReactElement {
  return (
    <Card accessible>
      <VStack gap="sm">
        <HStack justify="space-between" rowGap="none" canWrap>
          <Text isStrong>{formatExpiry(token)}</Text>
          <Text variant="secondary" color="textMuted">
            {formatDate(token.expires_at)}
          </Text>
        </HStack>
        <Meter ratio={getRemainingRatio(token)} tone={describeTokenStatus(token).tone} />
      </VStack>
    </Card>
  );
}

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
          {Boolean(token.expires_at) && <ExpiryCard token={token} />}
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
