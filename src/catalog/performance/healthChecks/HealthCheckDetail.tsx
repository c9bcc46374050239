import Bell from 'lucide-react-native/icons/bell';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactElement } from 'react';

import { ListRow, ResourceHeading, RowGroup, Section, ValueRow } from '../../../components';
import { ChangeSection } from '../../../containers';
import type { ZoneScope } from '../../../core/scope/providerScope';
import {
  useAppNavigation,
  useCopyToClipboard,
  useProviderQuery,
  useScreenTitle,
} from '../../../hooks';
import { getTranslator } from '../../../i18n';
import {
  ConfirmationRow,
  definePage,
  DeleteResourceRow,
  ResourceDetail,
  useOpenPage,
} from '../../shared';
import { buildDeleteConfirmation, buildSuspensionConfirmation } from './changes';
import { toFormValues } from './formValues';
import { healthCheckFormPage } from './HealthCheckForm';
import { describeProtocol, describeSchedule, describeStatus } from './presentation';
import { healthChecksQuery } from './queries';

const t = getTranslator('healthChecks');

function HealthCheckDetail({
  scope,
  checkId,
}: {
  scope: ZoneScope;
  checkId: string;
}): ReactElement {
  const navigation = useAppNavigation();
  const openPage = useOpenPage();
  const copyToClipboard = useCopyToClipboard();
  useScreenTitle(t('detailTitle'));
  return (
    <ResourceDetail
      scope={scope}
      query={useProviderQuery(healthChecksQuery, scope)}
      selectResource={checks => checks.find(check => check.id === checkId)}
      getMainAction={check => ({
        label: t('edit'),
        permission: 'healthChecks.edit',
        onPress: () =>
          openPage(healthCheckFormPage, { scope, checkId, initialValues: toFormValues(check) }),
      })}
    >
      {check => {
        const status = describeStatus(check);
        const values = toFormValues(check);
        return (
          <>
            <ResourceHeading
              icon={HeartPulse}
              iconTone={status.tone}
              title={check.name}
              status={status}
              caption={values.description}
              explanation={status.explanation}
            />
            <Section title={t('sections.target')}>
              <RowGroup>
                <ValueRow
                  label={t('fields.address')}
                  value={check.address}
                  isMonospace
                  onCopy={copyToClipboard}
                />
                {describeProtocol(values).map(field => (
                  <ValueRow key={field.label} {...field} />
                ))}
              </RowGroup>
            </Section>
            <Section title={t('sections.schedule')}>
              <RowGroup>
                {describeSchedule(values).map(field => (
                  <ValueRow key={field.label} {...field} />
                ))}
                <ListRow
                  icon={Bell}
                  title={t('alerts.title')}
                  subtitle={t('alerts.subtitle')}
                  onPress={() =>
                    navigation.push('WorkspaceItem', { itemKey: 'notification-policies' })
                  }
                />
              </RowGroup>
            </Section>
            <ChangeSection>
              <ConfirmationRow confirmation={buildSuspensionConfirmation(scope, check)} />
              <DeleteResourceRow {...buildDeleteConfirmation(scope, check)} />
            </ChangeSection>
          </>
        );
      }}
    </ResourceDetail>
  );
}

export const healthCheckDetailPage = definePage('healthCheckDetail', HealthCheckDetail);
