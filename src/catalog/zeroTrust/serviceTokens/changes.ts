import { addHours } from 'date-fns/addHours';

import type { MergeRemoteValues } from '../../../containers';
import type { AccountScope } from '../../../core/scope/providerScope';
import { getTranslator } from '../../../i18n';
import type { Clock } from '../../../services/appServices';
import {
  createServiceToken,
  deleteServiceToken,
  renewServiceToken,
  rotateServiceToken,
  updateServiceToken,
  type IssuedServiceToken,
  type ServiceToken,
} from '../../../services/provider/serviceTokens';
import type { Change } from '../../../store/changes/change';
import { toFormValues, type TokenFormValues } from './formValues';
import { serviceTokensQuery } from './queries';

const t = getTranslator('serviceTokens');

function buildChange<Result>(
  scope: AccountScope,
  summary: string,
  sendRequest: Change<Result>['sendRequest'],
): Change<Result> {
  return {
    scope,
    permission: 'accessServiceTokens.edit',
    summary,
    invalidates: [serviceTokensQuery],
    sendRequest,
  };
}

export function buildCreateChange(
  scope: AccountScope,
  values: TokenFormValues,
): Change<IssuedServiceToken> {
  return buildChange(scope, t('activity.create', { name: values.name }), client =>
    createServiceToken(client, scope.accountId, values),
  );
}

export function buildUpdateChange(
  scope: AccountScope,
  { id, name }: ServiceToken,
  mergeRemoteValues: MergeRemoteValues<TokenFormValues>,
): Change<ServiceToken> {
  return buildChange(scope, t('activity.update', { name }), client =>
    updateServiceToken(client, scope.accountId, id, current =>
      mergeRemoteValues(toFormValues(current)),
    ),
  );
}

export function buildToggleChange(
  scope: AccountScope,
  { id, name }: ServiceToken,
  isEnabled: boolean,
): Change {
  return buildChange(
    scope,
    t(isEnabled ? 'activity.enable' : 'activity.disable', { name }),
    client => updateServiceToken(client, scope.accountId, id, () => ({ enabled: isEnabled })),
  );
}

export function buildRotateChange(
  scope: AccountScope,
  { id, name }: ServiceToken,
  graceHours: number,
  clock: Pick<Clock, 'getTime'>,
): Change<IssuedServiceToken> {
  return buildChange(scope, t('activity.rotate', { name }), client => {
    const expiresAt =
      graceHours > 0 ? addHours(clock.getTime(), graceHours).toISOString() : undefined;
    return rotateServiceToken(client, scope.accountId, id, expiresAt);
  });
}

export function buildRenewChange(scope: AccountScope, { id, name }: ServiceToken): Change {
  return buildChange(scope, t('activity.renew', { name }), client =>
    renewServiceToken(client, scope.accountId, id),
  );
}

export function buildDeleteChange(scope: AccountScope, { id, name }: ServiceToken): Change {
  return buildChange(scope, t('activity.delete', { name }), client =>
    deleteServiceToken(client, scope.accountId, id),
  );
}
