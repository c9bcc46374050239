import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';

import { getTranslator } from '../../../i18n';
import { encodePath } from '../../../services/provider/client';
import type { ZoneItem } from '../../shared';
import { certificateDetailPage } from './CertificateDetail';
import { CertificateList } from './CertificateList';
import { hstsFormPage } from './HstsForm';

const t = getTranslator('edgeCertificates');

export const edgeCertificatesItem: ZoneItem = {
  key: 'edge-certificates',
  type: 'zone',
  category: 'domain',
  kind: 'view',
  title: t('title'),
  description: t('description'),
  keywords: t('keywords'),
  icon: LockKeyhole,
  requiredPermission: 'certificates.read',
  otherPermissions: ['certificates.edit', 'zoneSettings.read', 'zoneSettings.edit'],
  getProbePath: ({ zoneId }) => encodePath`/zones/${zoneId}/ssl/universal/settings`,
  Screen: CertificateList,
  pages: [certificateDetailPage, hstsFormPage],
};
