import { useState, type ReactElement } from 'react';

import { ListRow, TextButton } from '../../../components';
import type { TokenPolicy } from '../../../core/permissions/tokenPolicies';
import type { AccountScope } from '../../../core/scope/providerScope';
import { getTranslator } from '../../../i18n';
import { formatList, formatUnknownValue } from '../../../i18n/format';
import { useFormatResourceScope } from '../useFormatResourceScope';

const t = getTranslator('apiTokens');
const tScopes = getTranslator('resourceScopes');

const MAX_COLLAPSED_NAME_COUNT = 4;

export function TokenPolicyRow({
  scope,
  policy,
}: {
  scope: AccountScope;
  policy: Partial<TokenPolicy>;
}): ReactElement {
  const formatScope = useFormatResourceScope(scope);
  const [isExpanded, setIsExpanded] = useState(false);
  const names = (policy.permission_groups ?? []).map(
    ({ name }) => name ?? formatUnknownValue(name),
  );
  const resources = Object.entries(policy.resources ?? {}).map(([key, value]) =>
    formatScope(key, typeof value === 'string' ? [] : Object.keys(value)),
  );
  const isCollapsible = names.length > MAX_COLLAPSED_NAME_COUNT;
  return (
    <ListRow
      title={formatList([...new Set(resources)]) || tScopes('other')}
      subtitle={
        isCollapsible && !isExpanded
          ? t('permissionCount', { count: names.length })
          : names.join('\n')
      }
      status={policy.effect === 'deny' ? { label: tScopes('denied'), tone: 'danger' } : undefined}
      control={
        isCollapsible ? (
          <TextButton
            label={t(isExpanded ? 'hide' : 'show')}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        ) : undefined
      }
    />
  );
}
