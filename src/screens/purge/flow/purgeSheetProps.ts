import type { SheetProps } from '../../../components';
import type { Zone } from '../../../core/zone/zone';

export interface PurgeSheetProps extends Pick<SheetProps, 'isVisible' | 'onClose' | 'onHidden'> {
  zone: Zone;
}
