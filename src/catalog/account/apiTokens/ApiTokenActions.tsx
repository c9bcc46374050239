import Power from 'lucide-react-native/icons/power';
import PowerOff from 'lucide-react-native/icons/power-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';

import { ChangeSection, type ChangeConfirmation } from '../../../containers';
import type { AccountScope } from '../../../core/scope/providerScope';
import type { TokenProtection } from '../../../core/token/tokenProtection';
import { getTranslator } from '../../../i18n';
import {
  deleteApiToken,
  rotateApiToken,
  setApiTokenStatus,
  type ApiToken,
} from '../../../services/provider/apiTokens';
import type { Change } from '../../../store/changes/change';
import { ConfirmationRow, DeleteResourceRow } from '../../shared';
import { getApiTokenName } from './presentation';
import { apiTokenQueries, type TokenKind } from './queries';

const t = getTranslator('apiTokens');

const ICONS = { enable: Power, disable: PowerOff, rotate: RefreshCw, remove: Trash2 };

interface ApiTokenActionsProps {
  scope: AccountScope;
  kind: TokenKind;
  token: ApiToken;
  protection: TokenProtection | null;
  onRotated: (secret: string) => void;
}

export function ApiTokenActions({
  scope,
  kind,
  token,
  protection,
  onRotated,
}: ApiTokenActionsProps): ReactElement {
  const owner = { kind, accountId: scope.accountId };
  const name = getApiTokenName(token);
  const isDisabled = token.status === 'disabled';
  const disabledReason = protection === null ? undefined : t(`protections.${protection}`);

  function buildConfirmation<Result>(
    operation: keyof typeof ICONS,
    sendRequest: Change<Result>['sendRequest'],
    onSuccess?: (result: Result) => void,
  ): ChangeConfirmation<Result> {
    return {
      title: t(`${operation}.title`, { name }),
      message: t(`${operation}.message`),
      confirmLabel: t(`${operation}.action`),
      icon: ICONS[operation],
      isDestructive: operation !== 'enable',
      change: {
        scope,
        permission: `${kind}ApiTokens.edit`,
        summary: t(`${operation}.activity`, { name }),
        invalidates: [apiTokenQueries[kind]],
        sendRequest,
      },
      successMessage: t(`${operation}.done`),
      ...(onSuccess && { onSuccess }),
    };
  }

  return (
    <ChangeSection>
      {token.status !== 'expired' && (
        <ConfirmationRow
          confirmation={buildConfirmation(isDisabled ? 'enable' : 'disable', client =>
            setApiTokenStatus(client, owner, token.id, isDisabled ? 'active' : 'disabled'),
          )}
          disabledReason={isDisabled ? undefined : disabledReason}
        />
      )}
      <ConfirmationRow
        confirmation={buildConfirmation<string>(
          'rotate',
          client => rotateApiToken(client, owner, token.id),
          onRotated,
        )}
        disabledReason={disabledReason}
      />
      <DeleteResourceRow
        {...buildConfirmation('remove', client => deleteApiToken(client, owner, token.id))}
        disabledReason={disabledReason}
      />
    </ChangeSection>
  );
}
