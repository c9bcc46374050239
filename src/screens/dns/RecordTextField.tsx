import CircleX from 'lucide-react-native/icons/circle-x';
import { useState, type ReactElement } from 'react';
import { useController, type FieldPathByValue } from 'react-hook-form';

import { Icon, TextField, type TextFieldProps } from '../../components';
import type { FieldError } from './checkFormValues';
import type { RecordFormValues } from './formValues';

type TextFieldName = FieldPathByValue<RecordFormValues, string>;

interface RecordTextFieldProps extends Omit<TextFieldProps, 'error' | 'onBlur'> {
  name: TextFieldName;
  error: FieldError | undefined;
  onBlur?: () => void;
}

/** Withholds the error of an incomplete value while the field is focused or still untouched. */
export function RecordTextField({
  name,
  error,
  onBlur,
  ...fieldProps
}: RecordTextFieldProps): ReactElement {
  const { field, fieldState } = useController<RecordFormValues, TextFieldName>({ name });
  const [isFocused, setIsFocused] = useState(false);
  const isFinished = !isFocused && (fieldState.isTouched || field.value !== '');
  const message = isFinished || !error?.isIncomplete ? error?.message : undefined;
  const hasErrorIcon = message !== undefined && fieldProps.keyboardType !== 'number-pad';
  return (
    <TextField
      {...fieldProps}
      value={field.value}
      error={message}
      trailing={hasErrorIcon && <Icon icon={CircleX} color="danger" />}
      onChangeText={field.onChange}
      onFocus={() => setIsFocused(true)}
      onBlur={() => {
        setIsFocused(false);
        field.onBlur();
        onBlur?.();
      }}
    />
  );
}
