import CaseSensitive from 'lucide-react-native/icons/case-sensitive';
import { useState, type ReactElement } from 'react';

import { TextField } from '../../../components';
import {
  splitRowText,
  type ConditionRow,
  type RowError,
} from '../../../core/expression/conditionRow';
import { canIgnoreCase, FIELDS, isTextField } from '../../../core/expression/predicate';
import type { ZoneScope } from '../../../core/scope/providerScope';
import { getTranslator } from '../../../i18n';
import { InputToggle } from '../shared/InputToggle';
import { ChoiceField } from './ChoiceField';
import { IpListField } from './IpListField';
import { CHOICE_OPTIONS, getValueHint } from './rowOptions';

const t = getTranslator('ruleConditions');

export interface ConditionRowProps {
  scope: ZoneScope;
  row: ConditionRow;
  error: RowError | undefined;
  /** Shows `error` before its input has lost focus. */
  isErrorForced: boolean;
  onChange: (row: ConditionRow) => void;
}

/** The inputs that fit the field and the operator of `row`. */
export function ConditionValueFields({
  scope,
  row,
  error,
  isErrorForced,
  onChange,
}: ConditionRowProps): ReactElement {
  const [touchedInputs, setTouchedInputs] = useState({ key: false, text: false });
  const { field, operator } = row;
  const fieldLabel = t(`fields.${field}.label`);
  const example = t(`fields.${field}.example`);
  const changeText = (text: string): void => onChange({ ...row, text });

  function getErrorMessage(input: 'key' | 'text'): string | undefined {
    const invalidInput =
      error?.code === 'missingKey' || error?.code === 'invalidHeaderName' ? 'key' : 'text';
    const isShown =
      input === invalidInput && (isErrorForced || (touchedInputs[input] && row[input] !== ''));
    return error && isShown ? t(`errors.${error.code}`, { value: error.value ?? '' }) : undefined;
  }

  function renderValueField(): ReactElement | null {
    const options = CHOICE_OPTIONS[field];
    if (FIELDS[field].kind === 'boolean' || operator === 'exists') {
      return null;
    }
    if (operator === 'inList') {
      return (
        <IpListField
          scope={scope}
          listName={row.text}
          error={getErrorMessage('text')}
          onChange={changeText}
        />
      );
    }
    if (options) {
      return (
        <ChoiceField
          label={example}
          error={getErrorMessage('text')}
          options={options}
          values={splitRowText(row)}
          onChange={values => changeText(values.join(', '))}
        />
      );
    }
    return (
      <TextField
        isLabelHidden
        variant="code"
        label={t('builder.value', { field: fieldLabel })}
        placeholder={t('builder.example', { example })}
        keyboardType={isTextField(field) ? 'ascii-capable' : 'numbers-and-punctuation'}
        multiline={operator === 'oneOf'}
        hint={getValueHint(row)}
        error={getErrorMessage('text')}
        value={row.text}
        onChangeText={changeText}
        onBlur={() => setTouchedInputs({ ...touchedInputs, text: true })}
        trailing={
          canIgnoreCase(row) && (
            <InputToggle
              icon={CaseSensitive}
              label={t('builder.ignoreCase')}
              isOn={row.ignoresCase}
              onChange={ignoresCase => onChange({ ...row, ignoresCase })}
            />
          )
        }
      />
    );
  }

  return (
    <>
      {FIELDS[field].kind === 'map' && (
        <TextField
          isLabelHidden
          variant="code"
          label={t('builder.key', { field: fieldLabel })}
          placeholder={t('builder.key', { field: fieldLabel })}
          suffix={row.key === '' ? undefined : t('builder.keySuffix')}
          error={getErrorMessage('key')}
          value={row.key}
          onChangeText={key => onChange({ ...row, key })}
          onBlur={() => setTouchedInputs({ ...touchedInputs, key: true })}
        />
      )}
      {renderValueField()}
    </>
  );
}
