import type { ComponentType } from 'react';

export const DashboardAd: ComponentType = () => null;

export const ReadOnlyConnectionBanner: ComponentType = () => null;
