import type { ComponentType } from 'react';

export const DeviceSettingsSections: ComponentType = () => null;
