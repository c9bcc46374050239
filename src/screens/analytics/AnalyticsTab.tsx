import type { ComponentType } from 'react';

import type { ZoneTabProps } from '../zoneDetail/zoneTabProps';

export const AnalyticsTab: ComponentType<ZoneTabProps> = () => null;
