import Archive from 'lucide-react-native/icons/archive';

import { getTranslator } from '../../../i18n';
import { getR2BucketsPath } from '../../../services/provider/r2Buckets';
import type { AccountItem } from '../../shared';
import { r2BucketDetailPage } from './R2BucketDetail';
import { r2BucketFormPage } from './R2BucketForm';
import { R2BucketList } from './R2BucketList';
import { r2ObjectDetailPage } from './R2ObjectDetail';
import { r2ObjectListPage } from './R2ObjectList';

const t = getTranslator('r2Buckets');

export const r2BucketsItem: AccountItem = {
  key: 'r2-buckets',
  type: 'account',
  category: 'storage',
  kind: 'view',
  title: t('title'),
  description: t('description'),
  keywords: t('keywords'),
  icon: Archive,
  requiredPermission: 'workersR2.read',
  otherPermissions: ['workersR2.edit'],
  getProbePath: getR2BucketsPath,
  Screen: R2BucketList,
  pages: [r2BucketDetailPage, r2BucketFormPage, r2ObjectListPage, r2ObjectDetailPage],
};
