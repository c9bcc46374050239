import type { ComponentType } from 'react';

import type { ZoneTabProps } from '../zoneDetail/zoneTabProps';

export const CacheTab: ComponentType<ZoneTabProps> = () => null;
