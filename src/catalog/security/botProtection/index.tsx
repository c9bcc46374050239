import type { ReactElement } from 'react';

import type { ZoneScope } from '../../../core/scope/providerScope';
import { useProviderQuery } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import { encodePath } from '../../../services/provider/client';
import type { ZoneItem } from '../../shared';
import { defineSettingFormPage, SettingGroupSummary } from '../../shared/settings';
import { botSettingGroup, isSettingOffered } from './botSettingGroup';
import { botProtectionUndo } from './changes';
import { botConfigurationQuery } from './queries';

const t = getTranslator('botProtection');

const formPage = defineSettingFormPage('botProtectionForm', botSettingGroup);

function BotProtectionScreen({ scope }: { scope: ZoneScope }): ReactElement {
  const { data: configuration, ...query } = useProviderQuery(botConfigurationQuery, scope);
  const queries = Object.fromEntries(
    botSettingGroup.sections
      .flatMap(section => section.settings)
      .filter(({ id }) => configuration === undefined || isSettingOffered(configuration, id))
      .map(({ id }) => [id, { ...query, data: configuration && { id, value: configuration[id] } }]),
  );
  return (
    <SettingGroupSummary
      scope={scope}
      group={botSettingGroup}
      formPage={formPage}
      queries={queries}
    />
  );
}

export const botProtectionItem: ZoneItem = {
  key: 'bot-protection',
  type: 'zone',
  category: 'security',
  kind: 'form',
  title: t('title'),
  description: t('description'),
  keywords: t('keywords'),
  icon: botSettingGroup.icon,
  requiredPermission: 'botManagement.read',
  otherPermissions: ['botManagement.edit'],
  getProbePath: ({ zoneId }) => encodePath`/zones/${zoneId}/bot_management`,
  Screen: BotProtectionScreen,
  pages: [formPage],
  undoHandlers: [botProtectionUndo],
};
