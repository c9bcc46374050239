export * from './settingChanges';
export * from './settingGroup';
export * from './SettingGroupForm';
export * from './SettingGroupSummary';
export * from './zoneSettingItem';
