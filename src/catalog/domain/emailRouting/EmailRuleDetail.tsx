import AtSign from 'lucide-react-native/icons/at-sign';
import type { ReactElement } from 'react';

import { ResourceHeading, RowGroup, Section, ValueRow } from '../../../components';
import { ChangeSection } from '../../../containers';
import { diffFieldValues } from '../../../core/change/fieldChanges';
import type { ZoneScope } from '../../../core/scope/providerScope';
import {
  useCopyToClipboard,
  useOptionalProviderQuery,
  useProviderQuery,
  useScreenTitle,
} from '../../../hooks';
import { getTranslator } from '../../../i18n';
import { deleteEmailRule } from '../../../services/provider/emailRouting';
import { definePage, DeleteResourceRow, ResourceDetail, useOpenPage } from '../../shared';
import { emailRuleFormPage } from './EmailRuleForm';
import {
  describeEmailRule,
  formatRuleAction,
  formatRuleAddress,
  formatRuleEffect,
  getRuleStatus,
} from './presentation';
import { emailRulesQuery, routingSettingsQuery } from './queries';
import { RoutingSetup } from './RoutingSetup';

const t = getTranslator('emailRouting');
const tCommon = getTranslator('common');

function EmailRuleDetail({ scope, ruleId }: { scope: ZoneScope; ruleId: string }): ReactElement {
  const openPage = useOpenPage();
  const copyToClipboard = useCopyToClipboard();
  const settings = useOptionalProviderQuery(routingSettingsQuery, scope);
  useScreenTitle(t('detailTitle'));
  return (
    <ResourceDetail
      scope={scope}
      query={useProviderQuery(emailRulesQuery, scope)}
      otherQueries={[settings]}
      selectResource={rules => rules.find(({ id }) => id === ruleId)}
      getMainAction={rule => ({
        label: t('edit'),
        permission: 'emailRoutingRules.edit',
        onPress: () => openPage(emailRuleFormPage, { scope, rule }),
      })}
    >
      {rule => {
        const address = formatRuleAddress(rule);
        return (
          <>
            <ResourceHeading
              icon={AtSign}
              title={address}
              status={getRuleStatus(rule)}
              explanation={formatRuleEffect(rule)}
            />
            <RoutingSetup scope={scope} settings={settings.data} />
            <Section title={tCommon('details')}>
              <RowGroup>
                <ValueRow label={t('fields.address')} value={address} onCopy={copyToClipboard} />
                <ValueRow label={t('fields.action')} value={formatRuleAction(rule)} />
              </RowGroup>
            </Section>
            <ChangeSection>
              <DeleteResourceRow
                title={t('remove.title', { address })}
                message={t('remove.message')}
                confirmLabel={t('remove.action')}
                change={{
                  scope,
                  permission: 'emailRoutingRules.edit',
                  summary: t('activity.delete', { address }),
                  fieldChanges: diffFieldValues(describeEmailRule(rule), []),
                  invalidates: [emailRulesQuery],
                  sendRequest: client => deleteEmailRule(client, scope.zoneId, rule.id),
                }}
                successMessage={t('remove.done')}
              />
            </ChangeSection>
          </>
        );
      }}
    </ResourceDetail>
  );
}

export const emailRuleDetailPage = definePage('emailRuleDetail', EmailRuleDetail);
