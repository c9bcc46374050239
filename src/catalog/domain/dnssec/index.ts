import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { getTranslator } from '../../../i18n';
import { encodePath } from '../../../services/provider/client';
import type { ZoneItem } from '../../shared';
import { DnssecOverview } from './DnssecOverview';

const t = getTranslator('dnssec');

export const dnssecItem: ZoneItem = {
  key: 'dnssec',
  type: 'zone',
  category: 'domain',
  kind: 'form',
  title: t('title'),
  description: t('description'),
  keywords: t('keywords'),
  icon: ShieldCheck,
  requiredPermission: 'dns.read',
  otherPermissions: ['dns.edit'],
  getProbePath: ({ zoneId }) => encodePath`/zones/${zoneId}/dnssec`,
  Screen: DnssecOverview,
};
