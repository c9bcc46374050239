import type { ReactElement } from 'react';
import {
  useController,
  useFormContext,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';

import {
  ChipGroup,
  Field,
  MultiSelectField,
  OptionCards,
  SelectField,
  SwitchRow,
  TextField,
  type FieldProps,
  type Option,
  type OptionValue,
  type SelectProps,
  type SwitchRowProps,
  type TextFieldProps,
} from '../../components';

interface Binding<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
}

interface FormTextFieldProps extends TextFieldProps {
  /** Returns whether no further typing can make `text` valid. The error then shows before blur. */
  isUnrecoverable?: (text: string) => boolean;
}

interface ChoiceProps extends FieldProps {
  options: readonly Option<OptionValue>[];
}

export function FormTextField<Values extends FieldValues>({
  control,
  name,
  isUnrecoverable,
  ...fieldProps
}: Binding<Values> & FormTextFieldProps): ReactElement {
  const { trigger } = useFormContext<Values>();
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      {...fieldProps}
      ref={field.ref}
      value={field.value}
      error={fieldState.error?.message}
      onBlur={field.onBlur}
      onChangeText={text => {
        field.onChange(text);
        if (fieldState.invalid || isUnrecoverable?.(text)) {
          void trigger(name);
        }
      }}
    />
  );
}

export function FormOptionCards<Values extends FieldValues>({
  control,
  name,
  options,
  ...fieldProps
}: Binding<Values> & ChoiceProps): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field {...fieldProps} error={fieldState.error?.message}>
      <OptionCards
        options={options}
        value={field.value}
        onChange={value => commitChoice(field, value)}
      />
    </Field>
  );
}

export function FormChips<Values extends FieldValues>({
  control,
  name,
  options,
  ...fieldProps
}: Binding<Values> & ChoiceProps & { label: string }): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field {...fieldProps} error={fieldState.error?.message}>
      <ChipGroup
        layout="wrap"
        label={fieldProps.label}
        options={options}
        value={field.value}
        onChange={value => commitChoice(field, value)}
      />
    </Field>
  );
}

export function FormSelect<Values extends FieldValues>({
  control,
  name,
  ...selectProps
}: Binding<Values> & SelectProps<OptionValue>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <SelectField
      {...selectProps}
      value={field.value}
      error={fieldState.error?.message}
      onChange={value => commitChoice(field, value)}
    />
  );
}

export function FormMultiSelect<Values extends FieldValues>({
  control,
  name,
  ...selectProps
}: Binding<Values> & SelectProps<OptionValue>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <MultiSelectField
      {...selectProps}
      values={field.value}
      error={fieldState.error?.message}
      onChange={values => commitChoice(field, values)}
    />
  );
}

/** Place it in a `RowGroup`. */
export function FormSwitchRow<Values extends FieldValues>({
  control,
  name,
  ...rowProps
}: Binding<Values> & Omit<SwitchRowProps, 'isOn' | 'onChange'>): ReactElement {
  const { field } = useController({ control, name });
  return (
    <SwitchRow {...rowProps} isOn={field.value} onChange={isOn => commitChoice(field, isOn)} />
  );
}

// A choice is complete at once, so it counts as a blur too and is validated.
function commitChoice(
  field: { onChange: (value: unknown) => void; onBlur: () => void },
  value: unknown,
): void {
  field.onChange(value);
  field.onBlur();
}
