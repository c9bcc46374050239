import type { ZoneScope } from '../../core/scope/providerScope';
import type { Zone } from '../../core/zone/zone';

export interface ZoneTabProps {
  zone: Zone;
  scope: ZoneScope;
}
