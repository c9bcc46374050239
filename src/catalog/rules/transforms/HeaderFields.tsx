import Plus from 'lucide-react-native/icons/plus';
import SquareFunction from 'lucide-react-native/icons/square-function';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useFieldArray, useFormContext, useFormState, useWatch } from 'react-hook-form';

import { Card, Chip, Field, HStack, IconButton, VStack } from '../../../components';
import { FormSelect, FormTextField } from '../../../containers';
import { getTranslator } from '../../../i18n';
import { InputToggle } from '../shared/InputToggle';
import type { HEADER_OPERATIONS } from './products';

const t = getTranslator('ruleActions');

export interface HeaderRow {
  name: string;
  operation: string;
  text: string;
  isExpression: boolean;
}

export type HeaderOperation = (typeof HEADER_OPERATIONS)[number];

export function createHeaderRow(name = '', text = ''): HeaderRow {
  return { name, operation: 'set', text, isExpression: false };
}

/** Edits the `headers` field of the enclosing form. */
export function HeaderFields({
  operations,
}: {
  operations: readonly HeaderOperation[];
}): ReactElement {
  const { control, setValue } = useFormContext<{ headers: HeaderRow[] }>();
  const { fields, append, remove } = useFieldArray({ control, name: 'headers' });
  const headers = useWatch({ control, name: 'headers' });
  const { errors } = useFormState({ control, name: 'headers' });
  return (
    <Field error={errors.headers?.message}>
      {fields.map((field, index) => {
        const { operation, isExpression } = headers[index] ?? field;
        return (
          <Card key={field.id}>
            <HStack>
              <VStack isFlexible>
                <FormSelect
                  isLabelHidden
                  control={control}
                  name={`headers.${index}.operation`}
                  label={t('headers.operation')}
                  options={operations.map(value => ({
                    value,
                    label: t(`headers.operations.${value}.label`),
                    description: t(`headers.operations.${value}.description`),
                  }))}
                />
              </VStack>
              {fields.length > 1 && (
                <IconButton
                  icon={X}
                  label={t('headers.removeRow', { position: index + 1 })}
                  onPress={() => remove(index)}
                />
              )}
            </HStack>
            <FormTextField
              control={control}
              name={`headers.${index}.name`}
              variant="code"
              keyboardType="ascii-capable"
              label={t('headers.name')}
            />
            {operation !== 'remove' && (
              <FormTextField
                control={control}
                name={`headers.${index}.text`}
                variant="code"
                keyboardType="ascii-capable"
                label={t(isExpression ? 'headers.expression' : 'headers.value')}
                hint={isExpression ? t('expressionHint') : undefined}
                trailing={
                  <InputToggle
                    icon={SquareFunction}
                    label={t('headers.useExpression')}
                    isOn={isExpression}
                    onChange={isOn => setValue(`headers.${index}.isExpression`, isOn)}
                  />
                }
              />
            )}
          </Card>
        );
      })}
      <HStack>
        <Chip
          icon={Plus}
          label={t('headers.add')}
          onPress={() => append(createHeaderRow(), { shouldFocus: false })}
        />
      </HStack>
    </Field>
  );
}
