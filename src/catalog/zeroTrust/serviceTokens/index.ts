import KeySquare from 'lucide-react-native/icons/key-square';

import { getTranslator } from '../../../i18n';
import { encodePath } from '../../../services/provider/client';
import type { AccountItem } from '../../shared';
import { rotationFormPage } from './RotationForm';
import { serviceTokenDetailPage } from './ServiceTokenDetail';
import { serviceTokenFormPage } from './ServiceTokenForm';
import { ServiceTokenList } from './ServiceTokenList';

const t = getTranslator('serviceTokens');

export const serviceTokensItem: AccountItem = {
  key: 'access-service-tokens',
  type: 'account',
  category: 'zeroTrust',
  kind: 'view',
  title: t('title'),
  description: t('description'),
  keywords: t('keywords'),
  icon: KeySquare,
  requiredPermission: 'accessServiceTokens.read',
  otherPermissions: ['accessServiceTokens.edit'],
  getProbePath: ({ accountId }) => encodePath`/accounts/${accountId}/access/service_tokens`,
  Screen: ServiceTokenList,
  pages: [serviceTokenDetailPage, serviceTokenFormPage, rotationFormPage],
};
