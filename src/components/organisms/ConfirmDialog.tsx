import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type PropsWithChildren, type ReactElement } from 'react';

import type { ChangeAvailability } from '../../core/change/changeAvailability';
import { matchesTypedName } from '../../core/change/matchesTypedName';
import { getTranslator } from '../../i18n';
import { Button } from '../atoms/Button';
import { EmphasizedText } from '../atoms/EmphasizedText';
import { Icon, type LucideIcon } from '../atoms/Icon';
import { IconTile } from '../atoms/IconTile';
import { HStack } from '../atoms/Stack';
import { Text } from '../atoms/Text';
import { ChangeButton } from '../molecules/ChangeButton';
import { TextField } from '../molecules/TextField';
import { Sheet, type SheetProps } from './Sheet';

const t = getTranslator('common');

export interface Confirmation {
  /** A question that names the target. */
  title: string;
  /** The effect. */
  message: string;
  emphasis?: readonly string[];
  /** Repeats the verb of `title`. */
  confirmLabel: string;
  cancelLabel?: string;
  icon?: LucideIcon;
  isDestructive?: boolean;
  /** The name that the user must type before confirming. */
  typedName?: string;
}

interface ConfirmDialogProps
  extends Confirmation, Pick<SheetProps, 'isVisible' | 'onClose' | 'onHidden'> {
  onConfirm: () => void;
  /** Set it when confirming changes provider data. */
  availability?: ChangeAvailability;
  /** The dialog cannot be dismissed meanwhile. */
  isConfirming?: boolean;
}

interface TypedNameFieldProps {
  expectedName: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function TypedNameField({
  expectedName,
  value,
  onChangeText,
}: TypedNameFieldProps): ReactElement {
  return (
    <TextField
      label={t('change.typeToConfirm', { name: expectedName })}
      value={value}
      onChangeText={onChangeText}
      trailing={
        matchesTypedName(value, expectedName) && <Icon icon={CircleCheck} color="success" />
      }
    />
  );
}

export function ConfirmDialog({
  isVisible,
  onClose,
  onHidden,
  onConfirm,
  title,
  message,
  emphasis,
  confirmLabel,
  cancelLabel = t('cancel'),
  icon = TriangleAlert,
  isDestructive,
  typedName,
  availability,
  isConfirming,
  children,
}: PropsWithChildren<ConfirmDialogProps>): ReactElement {
  const [typedText, setTypedText] = useState('');
  const confirmButtonProps = {
    label: confirmLabel,
    variant: isDestructive ? 'danger' : 'primary',
    isDisabled: typedName !== undefined && !matchesTypedName(typedText, typedName),
    isLoading: isConfirming,
    onPress(): void {
      // The button is still on screen during the closing animation.
      if (isVisible) {
        onConfirm();
      }
    },
  } as const;

  return (
    <Sheet
      isVisible={isVisible}
      accessibilityLabel={title}
      onClose={() => {
        if (!isConfirming) {
          onClose();
        }
      }}
      onHidden={() => {
        setTypedText('');
        onHidden?.();
      }}
      footer={
        <>
          {/* In the footer, the keyboard cannot push the field out of view. */}
          {typedName !== undefined && (
            <TypedNameField
              expectedName={typedName}
              value={typedText}
              onChangeText={setTypedText}
            />
          )}
          {availability ? (
            <ChangeButton {...confirmButtonProps} availability={availability} />
          ) : (
            <Button {...confirmButtonProps} />
          )}
          <Button
            label={cancelLabel}
            variant="secondary"
            isDisabled={isConfirming}
            onPress={onClose}
          />
        </>
      }
    >
      <HStack gap="md">
        <IconTile icon={icon} tone={isDestructive ? 'danger' : 'accent'} />
        <Text role="heading" variant="heading">
          {title}
        </Text>
      </HStack>
      <EmphasizedText text={message} emphasis={emphasis} color="textMuted" />
      {children}
    </Sheet>
  );
}
