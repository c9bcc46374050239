import type { ComponentType } from 'react';

import type { AccountScope, ZoneScope } from '../../../core/scope/providerScope';

export const AccountUnderAttackBanners: ComponentType<{ scope: AccountScope }> = () => null;

export const ZoneUnderAttackBanner: ComponentType<{ scope: ZoneScope }> = () => null;
