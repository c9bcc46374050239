import KeyRound from 'lucide-react-native/icons/key-round';
import { useState, type ReactElement } from 'react';

import { Button, ResourceHeading, RowGroup, Screen, Section, ValueRow } from '../../../components';
import { DiscardGuard } from '../../../containers';
import type { AccountScope } from '../../../core/scope/providerScope';
import { getTokenProtection } from '../../../core/token/tokenProtection';
import { useAppSelector, useProviderQuery, useScreenTitle } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import { formatDate, formatList, joinDetails } from '../../../i18n/format';
import type { ApiToken } from '../../../services/provider/apiTokens';
import { formatDaysLeft, ResourceDetail, SecretValue } from '../../shared';
import { ApiTokenActions } from './ApiTokenActions';
import { describeApiTokenStatus, formatApiTokenUse, getApiTokenName } from './presentation';
import { apiTokenQueries, type TokenKind } from './queries';
import { TokenPolicyRow } from './TokenPolicyRow';

const t = getTranslator('apiTokens');
const tCommon = getTranslator('common');

export interface ApiTokenDetailProps {
  scope: AccountScope;
  kind: TokenKind;
  tokenId: string;
}

function TokenRestrictions({ token }: { token: ApiToken }): ReactElement {
  const addresses = token.condition?.request_ip ?? token.condition?.['request.ip'];
  return (
    <Section title={tCommon('details')}>
      <RowGroup>
        <ValueRow
          label={t('fields.allowedAddresses')}
          value={formatList(addresses?.in ?? []) || t('anyAddress')}
        />
        {Boolean(addresses?.not_in?.length) && (
          <ValueRow
            label={t('fields.blockedAddresses')}
            value={formatList(addresses?.not_in ?? [])}
          />
        )}
        {Boolean(token.not_before) && (
          <ValueRow label={t('fields.starts')} value={formatDate(token.not_before)} />
        )}
        <ValueRow
          label={t('fields.expires')}
          value={
            token.expires_on
              ? joinDetails(formatDate(token.expires_on), formatDaysLeft(token.expires_on))
              : t('never')
          }
        />
        <ValueRow label={tCommon('created')} value={formatDate(token.issued_on)} />
      </RowGroup>
    </Section>
  );
}

export function ApiTokenDetail({ scope, kind, tokenId }: ApiTokenDetailProps): ReactElement {
  const protection = useAppSelector(state =>
    getTokenProtection(state.connections.items, kind, tokenId),
  );
  const query = useProviderQuery(apiTokenQueries[kind], scope);
  const [secret, setSecret] = useState<string | null>(null);
  const findToken = (tokens: ApiToken[] = []): ApiToken | undefined =>
    tokens.find(({ id }) => id === tokenId);
  useScreenTitle(t('detailTitle'));

  // The secret replaces the page, so that it cannot be missed below the fold.
  if (secret !== null) {
    return (
      <Screen footer={<Button label={t('secret.dismiss')} onPress={() => setSecret(null)} />}>
        <ResourceHeading
          icon={KeyRound}
          title={getApiTokenName(findToken(query.data) ?? { id: tokenId })}
          explanation={t('secret.warning')}
          explanationTone="warning"
        />
        <RowGroup>
          <SecretValue label={t('secret.label')} value={secret} />
        </RowGroup>
        <DiscardGuard
          isActive
          confirmation={{
            title: t('secret.discard.title'),
            message: t('secret.discard.message'),
            confirmLabel: t('secret.discard.confirm'),
            cancelLabel: t('secret.discard.cancel'),
          }}
        />
      </Screen>
    );
  }

  return (
    <ResourceDetail scope={scope} query={query} selectResource={findToken}>
      {token => {
        const status = describeApiTokenStatus(token, protection);
        return (
          <>
            <ResourceHeading
              icon={KeyRound}
              title={getApiTokenName(token)}
              status={status}
              caption={formatApiTokenUse(token)}
              explanation={status.explanation}
            />
            {Boolean(token.policies?.length) && (
              <Section title={t('access')}>
                <RowGroup>
                  {token.policies?.map((policy, index) => (
                    <TokenPolicyRow key={index} scope={scope} policy={policy} />
                  ))}
                </RowGroup>
              </Section>
            )}
            <TokenRestrictions token={token} />
            <ApiTokenActions
              scope={scope}
              kind={kind}
              token={token}
              protection={protection}
              onRotated={setSecret}
            />
          </>
        );
      }}
    </ResourceDetail>
  );
}
