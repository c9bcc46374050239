import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

import type { ChangeAvailability } from '../../core/change/changeAvailability';
import { getTranslator } from '../../i18n';
import { describeChangeBlocker, formatNeededPermission } from '../../i18n/describeError';
import { Button, type ButtonProps } from '../atoms/Button';
import { VStack } from '../atoms/Stack';
import { Text } from '../atoms/Text';

const t = getTranslator('common');

export interface ChangeButtonProps extends Omit<ButtonProps, 'tag' | 'accessibilityHint'> {
  /** The result of `useChangeAvailability`. */
  availability: ChangeAvailability;
}

/** A button that leads to a change of provider data. When it is blocked, it says why. */
export function ChangeButton({
  availability,
  isDisabled,
  ...buttonProps
}: ChangeButtonProps): ReactElement {
  const { size, onPress } = buttonProps;
  if (availability.blocker === 'denied') {
    return (
      <Button
        label={formatNeededPermission(availability.permission)}
        icon={Lock}
        size={size}
        isDisabled
        onPress={onPress}
      />
    );
  }
  const reason = describeChangeBlocker(availability);
  return (
    <VStack gap="xs">
      <Button
        {...buttonProps}
        tag={t('change.editLabel')}
        accessibilityHint={reason ?? t('change.editHint')}
        isDisabled={isDisabled || reason !== undefined}
      />
      {reason !== undefined && (
        <Text variant="caption" color="textSubtle" align="center">
          {reason}
        </Text>
      )}
    </VStack>
  );
}
