import Key from 'lucide-react-native/icons/key';
import KeyRound from 'lucide-react-native/icons/key-round';

import type { LucideIcon } from '../../../components';
import { getTranslator } from '../../../i18n';
import { getApiTokensPath } from '../../../services/provider/apiTokens';
import { definePage, type AccountItem } from '../../shared';
import { ApiTokenDetail } from './ApiTokenDetail';
import { ApiTokenList } from './ApiTokenList';
import type { TokenKind } from './queries';

const t = getTranslator('apiTokens');

function defineTokenItem(key: string, kind: TokenKind, icon: LucideIcon): AccountItem {
  const detailPage = definePage(`${kind}ApiTokenDetail`, ApiTokenDetail);
  return {
    key,
    type: 'account',
    category: 'account',
    kind: 'view',
    title: t(`${kind}.title`),
    description: t(`${kind}.description`),
    keywords: t(`${kind}.keywords`),
    icon,
    requiredPermission: `${kind}ApiTokens.read`,
    otherPermissions: [`${kind}ApiTokens.edit`],
    needsUserToken: kind === 'user',
    getProbePath: ({ accountId }) => getApiTokensPath({ kind, accountId }),
    Screen: ({ scope }) => <ApiTokenList scope={scope} kind={kind} detailPage={detailPage} />,
    pages: [detailPage],
  };
}

export const userApiTokensItem = defineTokenItem('user-api-tokens', 'user', KeyRound);
export const accountApiTokensItem = defineTokenItem('account-api-tokens', 'account', Key);
