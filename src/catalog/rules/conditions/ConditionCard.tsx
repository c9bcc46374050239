import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card, HStack, IconButton, SelectField } from '../../../components';
import { getTranslator } from '../../../i18n';
import { spacing } from '../../../theme';
import { useRuleZone } from '../shared/ruleZone';
import { ConditionValueFields, type ConditionRowProps } from './ConditionValueFields';
import {
  changeComparison,
  changeField,
  getComparisonId,
  getComparisonOptions,
  getFieldOptions,
  type FieldPlans,
} from './rowOptions';

const t = getTranslator('ruleConditions');

// Below twice this width, the two selects are stacked.
const MIN_SELECT_WIDTH = 132;

interface ConditionCardProps extends ConditionRowProps {
  fieldPlans?: FieldPlans;
  /** Absent for the only condition. */
  onRemove?: () => void;
}

export function ConditionCard({
  fieldPlans,
  onRemove,
  ...rowProps
}: ConditionCardProps): ReactElement {
  const { scope, row, onChange } = rowProps;
  const zone = useRuleZone(scope);
  const { fontScale } = useWindowDimensions();
  const selectStyle = [styles.select, { flexBasis: MIN_SELECT_WIDTH * fontScale }];
  return (
    <Card style={styles.card}>
      <HStack gap="none" align="flex-start">
        <HStack canWrap isFlexible align="flex-start">
          <View style={selectStyle}>
            <SelectField
              isLabelHidden
              label={t('builder.field')}
              options={getFieldOptions(zone, fieldPlans)}
              value={row.field}
              onChange={field => onChange(changeField(row, field))}
            />
          </View>
          <View style={selectStyle}>
            <SelectField
              isLabelHidden
              label={t('builder.operator')}
              options={getComparisonOptions(row, zone)}
              value={getComparisonId(row)}
              onChange={comparisonId => onChange(changeComparison(row, comparisonId))}
            />
          </View>
        </HStack>
        {onRemove && (
          <View style={styles.removeButton}>
            <IconButton
              icon={X}
              label={t('builder.remove', { field: t(`fields.${row.field}.label`) })}
              onPress={onRemove}
            />
          </View>
        )}
      </HStack>
      <ConditionValueFields key={row.field} {...rowProps} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  select: { flexGrow: 1, flexShrink: 1 },
  removeButton: { marginTop: spacing.xxs, marginRight: -spacing.md },
});
