import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';

import {
  Chip,
  Field,
  HStack,
  IconButton,
  PickerSheet,
  SelectField,
  VStack,
} from '../../../components';
import { getTranslator } from '../../../i18n';
import type { RuleZone } from '../shared/ruleZone';
import { createSetting, getSettingOptions, SETTING_IDS, type Setting } from './settings';

const t = getTranslator('ruleActions');

/** Edits the `settings` field of the enclosing form. */
export function SettingFields({ zone }: { zone: RuleZone }): ReactElement {
  const { field, fieldState } = useController<{ settings: Setting[] }, 'settings'>({
    name: 'settings',
  });
  const [isAdding, setIsAdding] = useState(false);
  const settings = field.value;
  const unusedIds = SETTING_IDS.filter(id => !settings.some(setting => setting.id === id));

  function changeSettings(changedSettings: Setting[]): void {
    field.onChange(changedSettings);
    field.onBlur();
  }

  return (
    <Field error={fieldState.error?.message}>
      {settings.map(setting => (
        <HStack key={setting.id} gap="xs" align="flex-end">
          <VStack isFlexible>
            <SelectField
              label={t(`page.settings.${setting.id}`)}
              options={getSettingOptions(setting, zone)}
              value={setting.value}
              onChange={value =>
                changeSettings(
                  settings.map(other => (other === setting ? { ...setting, value } : other)),
                )
              }
            />
          </VStack>
          <IconButton
            icon={X}
            label={t('page.removeSetting', { setting: t(`page.settings.${setting.id}`) })}
            onPress={() => changeSettings(settings.filter(other => other !== setting))}
          />
        </HStack>
      ))}
      {unusedIds.length > 0 && (
        <HStack>
          <Chip icon={Plus} label={t('page.addSetting')} onPress={() => setIsAdding(true)} />
        </HStack>
      )}
      <PickerSheet
        isVisible={isAdding}
        onClose={() => setIsAdding(false)}
        title={t('page.addSetting')}
        options={unusedIds.map(value => ({ value, label: t(`page.settings.${value}`) }))}
        value={undefined}
        onSelect={id => changeSettings([...settings, createSetting(id)])}
      />
    </Field>
  );
}
