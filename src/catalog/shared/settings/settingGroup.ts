import type { LucideIcon, Option } from '../../../components';
import type { FormChange, MergeRemoteValues } from '../../../containers';
import type { Permission } from '../../../core/permissions/permission';
import type { ZoneScope } from '../../../core/scope/providerScope';
import { getTranslator } from '../../../i18n';
import { capitalizeText, formatList, formatOnOff, formatUnknownValue } from '../../../i18n/format';
import { findOptionLabel } from '../forms/options';

const t = getTranslator('settingGroups');

/** The provider's values, by setting id. */
export type SettingValues = Record<string, unknown>;

export interface SettingDefinition {
  id: string;
  label: string;
  description: string;
  /** Without it, the setting is a switch. */
  options?: readonly Option<string | number>[];
  /** Formats a value that `options` does not list. */
  formatOtherValue?: (value: unknown) => string | undefined;
  /** Returns the risk of changing the setting to `value`, or `false`. */
  getWarning?: (value: unknown) => string | false;
  /** Returns why other `values` make the setting irrelevant, or `false`. The form then hides it. */
  getInactiveReason?: (values: SettingValues) => string | false;
}

/** One group on the summary page, and one step of the form. */
export interface SettingSection {
  title: string;
  question: string;
  settings: readonly SettingDefinition[];
}

export interface SettingEdit {
  setting: SettingDefinition;
  before: unknown;
  after: unknown;
}

export type CreateSettingChanges = (
  scope: ZoneScope,
  edits: readonly SettingEdit[],
  mergeRemoteValues: MergeRemoteValues<SettingValues>,
) => FormChange[];

export interface SettingGroup {
  title: string;
  icon: LucideIcon;
  editPermission: Permission;
  sections: readonly SettingSection[];
  /** Says what the loaded `values` mean for the site. */
  summarizeValues: (values: SettingValues) => { headline: string; explanation: string };
  createChanges: CreateSettingChanges;
}

interface SwitchEncoding {
  on: unknown;
  off: unknown;
}

const DEFAULT_SWITCH_ENCODING = { on: 'on', off: 'off' };
const OTHER_SWITCH_ENCODINGS = [
  { on: true, off: false },
  { on: 'enabled', off: 'disabled' },
];

/** Returns the pair of values that a switch with the current `value` takes. */
export function getSwitchEncoding(value: unknown): SwitchEncoding {
  return (
    OTHER_SWITCH_ENCODINGS.find(({ on, off }) => value === on || value === off) ??
    DEFAULT_SWITCH_ENCODING
  );
}

export function isSettingOn(value: unknown): boolean {
  return value === getSwitchEncoding(value).on;
}

export function formatSettingValue(setting: SettingDefinition, value: unknown): string {
  const label = findOptionLabel(setting.options, value) ?? setting.formatOtherValue?.(value);
  if (label !== undefined) {
    return label;
  }
  if (isSettingOn(value) || value === getSwitchEncoding(value).off) {
    return formatOnOff(isSettingOn(value));
  }
  return formatUnknownValue(typeof value === 'string' ? value : null);
}

/** "Turn on HTTP/3 and set Caching level to Standard" */
export function formatEdits(edits: readonly SettingEdit[]): string {
  const text = formatList(
    edits.map(({ setting, after }) =>
      setting.options
        ? t('edits.set', { label: setting.label, value: formatSettingValue(setting, after) })
        : t(isSettingOn(after) ? 'edits.turnOn' : 'edits.turnOff', { label: setting.label }),
    ),
  );
  return capitalizeText(text);
}
