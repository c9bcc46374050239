import PanelsTopLeft from 'lucide-react-native/icons/panels-top-left';

import { getTranslator } from '../../../i18n';
import { getPagesProjectsPath } from '../../../services/provider/pagesProjects';
import type { AccountItem } from '../../shared';
import { buildLogPage } from './BuildLog';
import { pagesDeploymentDetailPage } from './PagesDeploymentDetail';
import { pagesDeploymentListPage } from './PagesDeploymentList';
import { pagesProjectDetailPage } from './PagesProjectDetail';
import { PagesProjectList } from './PagesProjectList';

const t = getTranslator('pagesProjects');

export const pagesProjectsItem: AccountItem = {
  key: 'pages-projects',
  type: 'account',
  category: 'workers',
  kind: 'view',
  title: t('title'),
  description: t('description'),
  keywords: t('keywords'),
  icon: PanelsTopLeft,
  requiredPermission: 'pages.read',
  otherPermissions: ['pages.edit'],
  getProbePath: getPagesProjectsPath,
  Screen: PagesProjectList,
  pages: [pagesProjectDetailPage, pagesDeploymentListPage, pagesDeploymentDetailPage, buildLogPage],
};
