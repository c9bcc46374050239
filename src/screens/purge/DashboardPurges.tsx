import type { ComponentType } from 'react';

import type { AccountScope } from '../../core/scope/providerScope';

export const DashboardPurges: ComponentType<{ scope: AccountScope }> = () => null;
