import type { ComponentType } from 'react';

export const OtherZoneMatches: ComponentType<{ searchText: string }> = () => null;
