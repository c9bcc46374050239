import { Fragment, type ReactElement } from 'react';

import { Badge, HStack, Separator, VStack } from '../../../components';
import type { ConditionRow, RowError } from '../../../core/expression/conditionRow';
import type { ZoneScope } from '../../../core/scope/providerScope';
import { getTranslator } from '../../../i18n';
import { ConditionCard } from './ConditionCard';
import type { FieldPlans } from './rowOptions';

const t = getTranslator('ruleConditions');

interface ConditionGroupsProps {
  scope: ZoneScope;
  fieldPlans?: FieldPlans;
  groups: ConditionRow[][];
  rowErrors: (RowError | undefined)[][];
  isErrorForced: boolean;
  onChange: (groups: ConditionRow[][]) => void;
}

function Connector({ operator }: { operator: 'and' | 'or' }): ReactElement {
  const line = operator === 'or' && (
    <VStack isFlexible>
      <Separator />
    </VStack>
  );
  return (
    <HStack justify="center">
      {line}
      <Badge label={t(operator)} tone={operator === 'or' ? 'accent' : 'neutral'} />
      {line}
    </HStack>
  );
}

export function ConditionGroups({
  groups,
  rowErrors,
  onChange,
  ...cardProps
}: ConditionGroupsProps): ReactElement {
  const canRemove = groups.flat().length > 1;

  function spliceRow(groupIndex: number, rowIndex: number, ...replacements: ConditionRow[]): void {
    const changedGroups = groups.map(group => [...group]);
    changedGroups[groupIndex]?.splice(rowIndex, 1, ...replacements);
    onChange(changedGroups.filter(group => group.length > 0));
  }

  return (
    <VStack gap="sm">
      {groups.flatMap((group, groupIndex) =>
        group.map((row, rowIndex) => (
          <Fragment key={`${groupIndex}.${rowIndex}`}>
            {groupIndex + rowIndex > 0 && <Connector operator={rowIndex === 0 ? 'or' : 'and'} />}
            <ConditionCard
              {...cardProps}
              row={row}
              error={rowErrors[groupIndex]?.[rowIndex]}
              onChange={changedRow => spliceRow(groupIndex, rowIndex, changedRow)}
              onRemove={canRemove ? () => spliceRow(groupIndex, rowIndex) : undefined}
            />
          </Fragment>
        )),
      )}
    </VStack>
  );
}
