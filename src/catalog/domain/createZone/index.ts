import CirclePlus from 'lucide-react-native/icons/circle-plus';

import { getTranslator } from '../../../i18n';
import type { AccountItem } from '../../shared';
import { createZoneFormPage } from './CreateZoneForm';
import { CreateZoneOverview } from './CreateZoneOverview';
import { zoneSetupPage } from './ZoneSetup';

const t = getTranslator('createZone');

export const createZoneItem: AccountItem = {
  key: 'create-zone',
  type: 'account',
  category: 'domain',
  kind: 'form',
  title: t('title'),
  description: t('description'),
  keywords: t('keywords'),
  icon: CirclePlus,
  requiredPermission: 'zone.read',
  otherPermissions: ['zone.edit', 'dns.read', 'dns.edit'],
  getProbePath: () => '/zones',
  Screen: CreateZoneOverview,
  pages: [createZoneFormPage, zoneSetupPage],
};
