import Hourglass from 'lucide-react-native/icons/hourglass';

import { getTranslator } from '../../../i18n';
import { getWaitingRoomsPath } from '../../../services/provider/waitingRooms';
import type { ZoneItem } from '../../shared';
import { waitingRoomDetailPage } from './WaitingRoomDetail';
import { waitingRoomFormPage } from './WaitingRoomForm';
import { WaitingRoomList } from './WaitingRoomList';

const t = getTranslator('waitingRooms');

export const waitingRoomsItem: ZoneItem = {
  key: 'waiting-rooms',
  type: 'zone',
  category: 'traffic',
  kind: 'view',
  title: t('title'),
  description: t('description'),
  keywords: t('keywords'),
  icon: Hourglass,
  minimumPlan: 'business',
  requiredPermission: 'waitingRoom.read',
  otherPermissions: ['waitingRoom.edit'],
  getProbePath: ({ zoneId }) => getWaitingRoomsPath(zoneId),
  Screen: WaitingRoomList,
  pages: [waitingRoomDetailPage, waitingRoomFormPage],
};
