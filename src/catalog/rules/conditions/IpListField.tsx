import type { ReactElement } from 'react';

import { SelectField } from '../../../components';
import { toAccountScope, type AccountScope } from '../../../core/scope/providerScope';
import { useOptionalProviderQuery, usePermissionState } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import { formatError, formatNeededPermission } from '../../../i18n/describeError';
import { joinDetails } from '../../../i18n/format';
import { ipListsQuery } from '../../networking/ipLists/queries';

const t = getTranslator('ruleConditions');
const tCommon = getTranslator('common');

interface IpListFieldProps {
  scope: AccountScope;
  listName: string;
  error?: string;
  onChange: (listName: string) => void;
}

export function IpListField({ scope, listName, error, onChange }: IpListFieldProps): ReactElement {
  const accountScope = toAccountScope(scope);
  const query = useOptionalProviderQuery(ipListsQuery, accountScope);
  const { status } = usePermissionState(accountScope, 'filterLists.read');

  function getHint(): string | undefined {
    if (status === 'denied') {
      return formatNeededPermission('filterLists.read');
    }
    if (query.error) {
      return formatError(query.error, query.permission);
    }
    return query.data?.length === 0 ? t('builder.noLists') : undefined;
  }

  return (
    <SelectField
      isLabelHidden
      label={t('builder.list')}
      placeholder={query.isFetching ? tCommon('loading') : undefined}
      hint={getHint()}
      error={error}
      options={(query.data ?? []).map(list => ({
        value: list.name,
        label: list.name,
        description: joinDetails(
          list.description,
          t('builder.listSize', { count: list.num_items ?? 0 }),
        ),
      }))}
      value={listName || undefined}
      onChange={onChange}
    />
  );
}
