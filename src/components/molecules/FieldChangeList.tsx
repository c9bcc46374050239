import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { FieldChange } from '../../core/change/fieldChanges';
import { getTranslator } from '../../i18n';
import { spacing } from '../../theme';
import { Icon } from '../atoms/Icon';
import { HStack, VStack } from '../atoms/Stack';
import { Text } from '../atoms/Text';
import { RowGroup } from './RowGroup';

const t = getTranslator('common');

function FieldChangeRow({ label, before, after }: FieldChange): ReactElement {
  const afterText = after ?? t(before === undefined ? 'change.valueNotStored' : 'change.removed');
  const accessibilityLabel =
    before === undefined
      ? `${label}: ${afterText}`
      : t('change.changedTo', { label, before, after: afterText });
  return (
    <VStack accessible role="group" aria-label={accessibilityLabel} gap="xs" style={styles.row}>
      <Text variant="caption" color="textSubtle">
        {label}
      </Text>
      <HStack rowGap="xxs" canWrap>
        {before !== undefined && (
          <>
            <Text variant="secondary" color="textSubtle" style={styles.before}>
              {before}
            </Text>
            <Icon icon={ArrowRight} size="small" />
          </>
        )}
        <Text
          variant="secondary"
          color={after === undefined ? 'textMuted' : 'text'}
          isStrong={after !== undefined}
        >
          {afterText}
        </Text>
      </HStack>
    </VStack>
  );
}

export function FieldChangeList({
  fieldChanges,
}: {
  fieldChanges: readonly FieldChange[];
}): ReactElement {
  return (
    <RowGroup>
      {fieldChanges.map(fieldChange => (
        <FieldChangeRow key={fieldChange.label} {...fieldChange} />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.card, paddingVertical: spacing.md },
  before: { textDecorationLine: 'line-through' },
});
