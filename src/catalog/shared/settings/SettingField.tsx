import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';

import {
  RowGroup,
  SwitchRow,
  Text,
  VStack,
  type Option,
  type OptionValue,
} from '../../../components';
import { FormOptionCards, FormSelect } from '../../../containers';
import { getTranslator } from '../../../i18n';
import type { ZoneSetting } from '../../../services/provider/zoneSettings';
import {
  formatSettingValue,
  getSwitchEncoding,
  isSettingOn,
  type SettingDefinition,
  type SettingValues,
} from './settingGroup';

const t = getTranslator('settingGroups');

interface SettingFieldProps {
  control: Control<SettingValues>;
  setting: SettingDefinition;
  /** The setting as it was when the form opened. */
  initialState: ZoneSetting;
}

function SettingSwitch({ control, setting, initialState }: SettingFieldProps): ReactElement {
  const { field } = useController({ control, name: setting.id });
  const isLocked = initialState.editable === false;
  const encoding = getSwitchEncoding(initialState.value);
  return (
    <RowGroup>
      <SwitchRow
        title={setting.label}
        subtitle={isLocked ? t('planLocked') : setting.description}
        isDisabled={isLocked}
        isOn={isSettingOn(field.value)}
        onChange={isOn => field.onChange(isOn ? encoding.on : encoding.off)}
      />
    </RowGroup>
  );
}

/** Includes a current value that the app does not offer, so that the user can keep it. */
function getOptions(
  setting: SettingDefinition,
  { value, editable }: ZoneSetting,
): Option<OptionValue>[] {
  const options = [...(setting.options ?? [])];
  const isOptionValue = typeof value === 'string' || typeof value === 'number';
  if (isOptionValue && !options.some(option => option.value === value)) {
    options.push({ value, label: formatSettingValue(setting, value) });
  }
  return options.map(option => ({ ...option, isDisabled: editable === false }));
}

export function SettingField({
  isCompact,
  ...props
}: SettingFieldProps & { isCompact: boolean }): ReactElement {
  const { control, setting, initialState } = props;
  if (setting.options === undefined) {
    return <SettingSwitch {...props} />;
  }
  const hint = initialState.editable === false ? t('planLocked') : setting.description;
  const choiceProps = { control, name: setting.id, options: getOptions(setting, initialState) };
  if (isCompact) {
    return <FormSelect {...choiceProps} label={setting.label} hint={hint} />;
  }
  return (
    <VStack gap="sm">
      <VStack gap="none">
        <Text isStrong>{setting.label}</Text>
        <Text variant="secondary" color="textMuted">
          {hint}
        </Text>
      </VStack>
      <FormOptionCards {...choiceProps} />
    </VStack>
  );
}
