import type { ReactElement } from 'react';

import { ListRow, RowGroup, ValueRow } from '../../../components';
import { useCopyToClipboard } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import type { GatewayRule } from '../../../services/provider/gatewayRules';
import { describeConditions } from './describeCondition';
import type { CONDITION_KEYS } from './presentation';

const t = getTranslator('gatewayRules');

interface ConditionRowsProps {
  rule: GatewayRule;
  conditionKeys: readonly (typeof CONDITION_KEYS)[number][];
}

/** A condition that cannot be worded in full is shown as its author wrote it. */
export function ConditionRows({ rule, conditionKeys }: ConditionRowsProps): ReactElement {
  const copyToClipboard = useCopyToClipboard();
  return (
    <RowGroup>
      {conditionKeys.map(key => {
        const { text, isIncomplete } = describeConditions([rule[key] ?? '']);
        return isIncomplete ? (
          <ValueRow
            key={key}
            label={t(`fields.${key}`)}
            value={rule[key]}
            isMonospace
            onCopy={copyToClipboard}
          />
        ) : (
          <ListRow
            key={key}
            title={t(`fields.${key}`)}
            subtitle={t('sentence.when', { condition: text })}
          />
        );
      })}
    </RowGroup>
  );
}
