import AppWindow from 'lucide-react-native/icons/app-window';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';

import { ResourceHeading, RowGroup, Section, ValueRow } from '../../../components';
import { ChangeSection } from '../../../containers';
import type { AccountScope } from '../../../core/scope/providerScope';
import {
  useCopyToClipboard,
  useOptionalProviderQuery,
  useProviderQuery,
  useScreenTitle,
} from '../../../hooks';
import { getTranslator } from '../../../i18n';
import { formatRelativeTime } from '../../../i18n/format';
import {
  ConfirmationRow,
  definePage,
  DeleteResourceRow,
  ResourceDetail,
  useOpenPage,
} from '../../shared';
import { policyDetailPage } from '../accessPolicies/PolicyDetail';
import { describeDecision, describePolicyEffect } from '../accessPolicies/presentation';
import { formatAccessDuration } from '../durations';
import { SentenceRow } from '../SentenceRow';
import { serviceTokensQuery } from '../serviceTokens/queries';
import { applicationFormPage } from './ApplicationForm';
import { buildDeleteChange, buildRevokeChange } from './changes';
import {
  describeProtection,
  formatApplicationName,
  formatApplicationType,
  listAddresses,
  sortByEvaluationOrder,
  sortByPrecedence,
} from './presentation';
import { accessApplicationsQuery } from './queries';

const t = getTranslator('accessApplications');
const tZeroTrust = getTranslator('zeroTrust');
const tCommon = getTranslator('common');

function ApplicationDetail({
  scope,
  applicationId,
}: {
  scope: AccountScope;
  applicationId: string;
}): ReactElement {
  const openPage = useOpenPage();
  const copyToClipboard = useCopyToClipboard();
  const { data: serviceTokens = [] } = useOptionalProviderQuery(serviceTokensQuery, scope);
  useScreenTitle(t('detailTitle'));

  return (
    <ResourceDetail
      scope={scope}
      query={useProviderQuery(accessApplicationsQuery, scope)}
      selectResource={applications => applications.find(({ id }) => id === applicationId)}
      getMainAction={application =>
        application.type === 'self_hosted'
          ? {
              label: t('edit'),
              permission: 'accessApps.edit',
              onPress: () => openPage(applicationFormPage, { scope, application }),
            }
          : undefined
      }
    >
      {application => {
        const name = formatApplicationName(application);
        const protection = describeProtection(application);
        const policies = sortByEvaluationOrder(sortByPrecedence(application));
        const isSelfHosted = application.type === 'self_hosted';
        return (
          <>
            <ResourceHeading
              icon={AppWindow}
              title={name}
              status={protection}
              caption={formatApplicationType(application)}
              explanation={protection.explanation}
            />
            {policies.length > 0 && (
              <Section title={t('policiesTitle')}>
                <RowGroup>
                  {policies.map((policy, index) => (
                    <SentenceRow
                      key={policy.id}
                      position={index + 1}
                      title={policy.name}
                      status={describeDecision(policy.decision)}
                      {...describePolicyEffect(policy, serviceTokens)}
                      onPress={
                        policy.reusable === false
                          ? undefined
                          : () => openPage(policyDetailPage, { scope, policyId: policy.id })
                      }
                    />
                  ))}
                </RowGroup>
              </Section>
            )}
            <Section
              title={tCommon('details')}
              footnote={isSelfHosted ? undefined : t('notEditable')}
            >
              <RowGroup>
                {listAddresses(application).map((address, index) => (
                  <ValueRow
                    key={address}
                    label={t(index === 0 ? 'fields.address' : 'fields.otherAddress')}
                    value={address}
                    isMonospace
                    onCopy={copyToClipboard}
                  />
                ))}
                {Boolean(application.session_duration) && (
                  <ValueRow
                    label={tZeroTrust('sessionDuration')}
                    value={formatAccessDuration(application.session_duration)}
                  />
                )}
                <ValueRow
                  label={tCommon('lastChanged')}
                  value={formatRelativeTime(application.updated_at)}
                />
                {Boolean(application.aud) && (
                  <ValueRow
                    label={t('fields.audience')}
                    value={application.aud}
                    isMonospace
                    onCopy={copyToClipboard}
                  />
                )}
              </RowGroup>
            </Section>
            <ChangeSection>
              <ConfirmationRow
                confirmation={{
                  icon: LogOut,
                  isDestructive: true,
                  title: t('revoke.title', { name }),
                  message: t('revoke.message'),
                  confirmLabel: t('revoke.action'),
                  change: buildRevokeChange(scope, application),
                  successMessage: t('revoke.done'),
                }}
              />
              <DeleteResourceRow
                title={t('remove.title', { name })}
                message={t('remove.message')}
                warning={
                  isSelfHosted
                    ? t('remove.warning', { address: application.domain || name })
                    : undefined
                }
                typedName={name}
                confirmLabel={t('remove.action')}
                change={buildDeleteChange(scope, application)}
                successMessage={t('remove.done')}
              />
            </ChangeSection>
          </>
        );
      }}
    </ResourceDetail>
  );
}

export const applicationDetailPage = definePage('accessApplicationDetail', ApplicationDetail);
