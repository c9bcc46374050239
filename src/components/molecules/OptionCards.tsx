import type { ReactElement } from 'react';

import { createThemedStyles } from '../../theme';
import { Card } from '../atoms/Card';
import { VStack } from '../atoms/Stack';
import type { Option, OptionValue } from './option';
import { OptionRow } from './OptionRow';

interface OptionCardsProps<Value extends OptionValue> {
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export function OptionCards<Value extends OptionValue>({
  options,
  value,
  onChange,
}: OptionCardsProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <VStack role="radiogroup" gap="sm">
      {options.map(option => (
        <Card key={option.value} variant="flush" style={option.value === value && styles.selected}>
          <OptionRow
            option={option}
            role="radio"
            isChecked={option.value === value}
            onPress={() => onChange(option.value)}
          />
        </Card>
      ))}
    </VStack>
  );
}

const useStyles = createThemedStyles(colors => ({
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
}));
