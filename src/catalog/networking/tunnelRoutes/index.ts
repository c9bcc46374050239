import Route from 'lucide-react-native/icons/route';

import { getTranslator } from '../../../i18n';
import { encodePath } from '../../../services/provider/client';
import type { AccountItem } from '../../shared';
import { routeDeletionUndo } from './changes';
import { routeDetailPage } from './RouteDetail';
import { routeFormPage } from './RouteForm';
import { RouteList } from './RouteList';

const t = getTranslator('tunnelRoutes');

export const tunnelRoutesItem: AccountItem = {
  key: 'tunnel-routes',
  type: 'account',
  category: 'networking',
  kind: 'view',
  title: t('title'),
  description: t('description'),
  keywords: t('keywords'),
  icon: Route,
  requiredPermission: 'networks.read',
  otherPermissions: ['networks.edit', 'tunnel.read'],
  getProbePath: ({ accountId }) => encodePath`/accounts/${accountId}/teamnet/routes`,
  Screen: RouteList,
  pages: [routeDetailPage, routeFormPage],
  undoHandlers: [routeDeletionUndo],
};
