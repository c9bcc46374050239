import type { Confirmation, Option } from '../../components';
import { hasMinimumPlan, type Zone } from '../../core/zone/zone';
import { getTranslator } from '../../i18n';
import { formatOnOff, formatUnknownValue } from '../../i18n/format';

const t = getTranslator('zoneSettings');

export type SettingId =
  'ssl' | 'always_use_https' | 'min_tls_version' | 'development_mode' | 'brotli' | 'security_level';

/** The other settings are switches. */
const PICKER_OPTIONS: Partial<Record<SettingId, Option[]>> = {
  ssl: Object.entries(t('sslModes', { returnObjects: true })).map(([value, texts]) => ({
    value,
    ...texts,
  })),
  min_tls_version: [
    { value: '1.0', label: '1.0', description: t('tlsVersions.v10') },
    { value: '1.1', label: '1.1', description: t('tlsVersions.v11') },
    { value: '1.2', label: '1.2', description: t('tlsVersions.v12') },
    { value: '1.3', label: '1.3', description: t('tlsVersions.v13') },
  ],
  security_level: Object.entries(t('securityLevels', { returnObjects: true })).map(
    ([value, texts]) => ({ value, ...texts }),
  ),
};

const RISKY_CHOICES = [
  { settingId: 'ssl', value: 'off', risk: 'sslOff' },
  { settingId: 'ssl', value: 'flexible', risk: 'sslFlexible' },
  { settingId: 'security_level', value: 'off', risk: 'securityOff' },
  { settingId: 'security_level', value: 'under_attack', risk: 'underAttack' },
] as const;

/** Returns `undefined` for a switch. */
export function getPickerOptions(settingId: SettingId, zone: Zone): Option[] | undefined {
  return PICKER_OPTIONS[settingId]?.map(option => ({
    ...option,
    isDisabled:
      settingId === 'security_level' &&
      option.value === 'off' &&
      !hasMinimumPlan(zone, 'enterprise'),
  }));
}

export function formatSettingValue(settingId: SettingId, value: string | undefined): string {
  const options = PICKER_OPTIONS[settingId];
  if (options === undefined) {
    return formatOnOff(value === 'on');
  }
  return options.find(option => option.value === value)?.label ?? formatUnknownValue(value);
}

/** Returns the question to ask before a choice that can take the site down or weaken it. */
export function getRiskConfirmation(
  settingId: SettingId,
  value: string,
  zoneName: string,
): Confirmation | undefined {
  const risk = RISKY_CHOICES.find(
    choice => choice.settingId === settingId && choice.value === value,
  )?.risk;
  return (
    risk && {
      title: t(`risks.${risk}.title`, { zoneName }),
      message: t(`risks.${risk}.message`),
      confirmLabel: t(`risks.${risk}.confirm`),
      isDestructive: true,
    }
  );
}
