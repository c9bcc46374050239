import type { ReactElement } from 'react';

import { Banner, ResourceHeading, RowGroup, Section, ValueRow } from '../../../components';
import { ChangeSection } from '../../../containers';
import type { ZoneScope } from '../../../core/scope/providerScope';
import {
  useCopyToClipboard,
  useProviderQuery,
  useScopeNames,
  useScreenTitle,
} from '../../../hooks';
import { getTranslator } from '../../../i18n';
import { formatDate, formatRelativeTime } from '../../../i18n/format';
import type { IpAccessRule } from '../../../services/provider/ipAccessRules';
import { definePage, DeleteResourceRow, ResourceDetail, useOpenPage } from '../../shared';
import { buildDeleteChange } from './changes';
import { ipAccessRuleFormPage } from './IpAccessRuleForm';
import { describeMode, formatEffect, formatTarget, formatVisitor } from './presentation';
import { ipAccessRulesQuery } from './queries';

const t = getTranslator('ipAccessRules');
const tCommon = getTranslator('common');

function isInherited(rule: IpAccessRule): boolean {
  return (rule.scope?.type ?? 'zone') !== 'zone';
}

function IpAccessRuleDetail({ scope, ruleId }: { scope: ZoneScope; ruleId: string }): ReactElement {
  const openPage = useOpenPage();
  const copyToClipboard = useCopyToClipboard();
  const { zoneName } = useScopeNames(scope);
  useScreenTitle(t('detailTitle'));

  return (
    <ResourceDetail
      scope={scope}
      query={useProviderQuery(ipAccessRulesQuery, scope)}
      selectResource={rules => rules.find(rule => rule.id === ruleId)}
      getMainAction={rule =>
        isInherited(rule)
          ? undefined
          : {
              label: t('edit'),
              permission: 'firewallServices.edit',
              onPress: () => openPage(ipAccessRuleFormPage, { scope, rule }),
            }
      }
    >
      {rule => (
        <>
          <ResourceHeading
            icon={describeMode(rule.mode).icon}
            iconTone={describeMode(rule.mode).tone}
            title={formatVisitor(rule)}
            status={describeMode(rule.mode)}
            caption={zoneName}
            explanation={formatEffect(rule)}
            explanationTone="accent"
          />
          <Section title={tCommon('details')}>
            <RowGroup>
              <ValueRow
                label={formatTarget(rule)}
                value={formatVisitor(rule)}
                isMonospace={rule.configuration.target !== 'country'}
                onCopy={copyToClipboard}
              />
              <ValueRow label={t('fields.notes')} value={rule.notes} />
              <ValueRow label={tCommon('created')} value={formatDate(rule.created_on)} />
              <ValueRow
                label={tCommon('lastChanged')}
                value={formatRelativeTime(rule.modified_on)}
              />
            </RowGroup>
          </Section>
          {isInherited(rule) ? (
            <Banner tone="neutral" message={t('inherited')} />
          ) : (
            <ChangeSection>
              <DeleteResourceRow
                title={t('remove.title', { visitor: formatVisitor(rule) })}
                message={t('remove.message', { visitor: formatVisitor(rule), zoneName })}
                emphasis={[zoneName]}
                confirmLabel={t('remove.action')}
                change={buildDeleteChange(scope, rule)}
                successMessage={t('remove.done')}
              />
            </ChangeSection>
          )}
        </>
      )}
    </ResourceDetail>
  );
}

export const ipAccessRuleDetailPage = definePage('ipAccessRuleDetail', IpAccessRuleDetail);
