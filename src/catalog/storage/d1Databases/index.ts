import Database from 'lucide-react-native/icons/database';

import { getTranslator } from '../../../i18n';
import { getD1DatabasesPath } from '../../../services/provider/d1Databases';
import type { AccountItem } from '../../shared';
import { d1DatabaseDetailPage } from './D1DatabaseDetail';
import { d1DatabaseFormPage } from './D1DatabaseForm';
import { D1DatabaseList } from './D1DatabaseList';
import { d1RestoreFormPage } from './D1RestoreForm';

const t = getTranslator('d1Databases');

export const d1DatabasesItem: AccountItem = {
  key: 'd1-databases',
  type: 'account',
  category: 'storage',
  kind: 'view',
  title: t('title'),
  description: t('description'),
  keywords: t('keywords'),
  icon: Database,
  requiredPermission: 'd1.read',
  otherPermissions: ['d1.edit'],
  getProbePath: getD1DatabasesPath,
  Screen: D1DatabaseList,
  pages: [d1DatabaseDetailPage, d1DatabaseFormPage, d1RestoreFormPage],
};
