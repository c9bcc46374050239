import type { FunctionComponent } from 'react';

export const SettingsScreen: FunctionComponent = () => null;
