import type { ReactElement } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';

import { HStack, VStack, type Option } from '../../../components';
import { FormSelect } from '../../../containers';
import { getTranslator } from '../../../i18n';

const t = getTranslator('common');

export function formatTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

function createOptions(optionCount: number): Option<number>[] {
  return Array.from({ length: optionCount }, (_, value) => ({
    value,
    label: formatTwoDigits(value),
  }));
}

const HOUR_OPTIONS = createOptions(24);
export const MINUTE_OPTIONS = createOptions(60);

interface TimeFieldsProps<Values extends FieldValues> {
  control: Control<Values>;
  hourName: FieldPath<Values>;
  minuteName: FieldPath<Values>;
}

export function TimeFields<Values extends FieldValues>({
  control,
  hourName,
  minuteName,
}: TimeFieldsProps<Values>): ReactElement {
  return (
    <HStack gap="md" align="flex-start">
      <VStack isFlexible>
        <FormSelect control={control} name={hourName} label={t('hour')} options={HOUR_OPTIONS} />
      </VStack>
      <VStack isFlexible>
        <FormSelect
          control={control}
          name={minuteName}
          label={t('minute')}
          options={MINUTE_OPTIONS}
        />
      </VStack>
    </HStack>
  );
}
