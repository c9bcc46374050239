import type { ReactElement } from 'react';

import { ListRow, ResourceHeading, RowGroup, Section, ValueRow } from '../../../components';
import { ChangeSection } from '../../../containers';
import type { AccountScope } from '../../../core/scope/providerScope';
import { useOptionalProviderQuery, useProviderQuery, useScreenTitle } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import { formatRelativeTime } from '../../../i18n/format';
import {
  definePage,
  DeleteResourceRow,
  RelatedSection,
  ResourceDetail,
  useOpenPage,
} from '../../shared';
import {
  formatApplicationName,
  formatApplicationSubtitle,
} from '../accessApplications/presentation';
import { accessApplicationsQuery } from '../accessApplications/queries';
import { formatAccessDuration } from '../durations';
import { serviceTokensQuery } from '../serviceTokens/queries';
import { buildDeleteChange } from './changes';
import { policyFormPage } from './PolicyForm';
import { describeDecision, describeGroup, describePolicyEffect, GROUP_NAMES } from './presentation';
import { accessPoliciesQuery } from './queries';

const t = getTranslator('accessPolicies');
const tZeroTrust = getTranslator('zeroTrust');
const tCommon = getTranslator('common');

function PolicyDetail({
  scope,
  policyId,
}: {
  scope: AccountScope;
  policyId: string;
}): ReactElement {
  const openPage = useOpenPage();
  const { data: serviceTokens = [] } = useOptionalProviderQuery(serviceTokensQuery, scope);
  const applications = useOptionalProviderQuery(accessApplicationsQuery, scope);
  useScreenTitle(t('detailTitle'));

  return (
    <ResourceDetail
      scope={scope}
      query={useProviderQuery(accessPoliciesQuery, scope)}
      otherQueries={[applications]}
      selectResource={policies => policies.find(({ id }) => id === policyId)}
      getMainAction={policy => ({
        label: t('edit'),
        permission: 'accessPolicies.edit',
        onPress: () => openPage(policyFormPage, { scope, policy }),
      })}
    >
      {policy => (
        <>
          <ResourceHeading
            icon={describeDecision(policy.decision).icon}
            iconTone={describeDecision(policy.decision).tone}
            title={policy.name}
            status={describeDecision(policy.decision)}
            caption={t('usage', { count: policy.app_count ?? 0 })}
            explanation={
              policy.app_count === 0
                ? t('unused')
                : describePolicyEffect(policy, serviceTokens).sentence
            }
            explanationTone={policy.decision === 'bypass' ? 'warning' : 'accent'}
          />
          {GROUP_NAMES.filter(groupName => policy[groupName]?.length).map(groupName => (
            <Section key={groupName} title={t(`fields.${groupName}`)}>
              <RowGroup>
                {describeGroup(policy, groupName, serviceTokens).map(({ icon, title }, index) => (
                  <ListRow
                    key={index}
                    icon={icon}
                    iconTone={groupName === 'exclude' ? 'neutral' : 'accent'}
                    title={title}
                  />
                ))}
              </RowGroup>
            </Section>
          ))}
          <RelatedSection title={t('applications')} query={applications}>
            {allApplications =>
              allApplications
                .filter(({ policies }) => policies?.some(({ id }) => id === policyId))
                .map(application => (
                  <ListRow
                    key={application.id}
                    title={formatApplicationName(application)}
                    subtitle={formatApplicationSubtitle(application)}
                  />
                ))
            }
          </RelatedSection>
          <Section title={tCommon('details')}>
            <RowGroup>
              {Boolean(policy.session_duration) && (
                <ValueRow
                  label={tZeroTrust('sessionDuration')}
                  value={formatAccessDuration(policy.session_duration)}
                />
              )}
              {policy.approval_required && (
                <ValueRow label={t('fields.approval')} value={tCommon('yes')} />
              )}
              {policy.purpose_justification_required && (
                <ValueRow label={t('fields.justification')} value={tCommon('yes')} />
              )}
              {policy.isolation_required && (
                <ValueRow label={t('fields.isolation')} value={tCommon('yes')} />
              )}
              <ValueRow
                label={tCommon('lastChanged')}
                value={formatRelativeTime(policy.updated_at)}
              />
            </RowGroup>
          </Section>
          <ChangeSection>
            <DeleteResourceRow
              title={t('remove.title', { name: policy.name })}
              message={t('remove.message')}
              disabledReason={policy.app_count ? t('remove.isUsed') : undefined}
              confirmLabel={t('remove.action')}
              change={buildDeleteChange(scope, policy)}
              successMessage={t('remove.done')}
            />
          </ChangeSection>
        </>
      )}
    </ResourceDetail>
  );
}

export const policyDetailPage = definePage('accessPolicyDetail', PolicyDetail);
