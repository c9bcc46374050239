import DatabaseZap from 'lucide-react-native/icons/database-zap';
import KeyRound from 'lucide-react-native/icons/key-round';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';

import { ResourceHeading, RowGroup, Section, ValueRow } from '../../../components';
import { ChangeRow, ChangeSection, useConfirmChange } from '../../../containers';
import { useCopyToClipboard } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import { formatDate, formatRelativeTime } from '../../../i18n/format';
import {
  deleteHyperdriveConfig,
  restartHyperdrivePool,
} from '../../../services/provider/hyperdriveConfigs';
import {
  definePage,
  DeleteResourceRow,
  DetailPage,
  MASKED_VALUE,
  useDetailQuery,
  useOpenPage,
} from '../../shared';
import { buildHyperdriveChange, type HyperdrivePageProps } from './changes';
import { hyperdriveOriginFormPage } from './HyperdriveOriginForm';
import { hyperdriveSettingsFormPage } from './HyperdriveSettingsForm';
import { describeOriginValues, toOriginValues } from './originValues';
import { formatDatabaseEngine, getCachingStatus, getOriginNetwork } from './presentation';
import { hyperdriveConfigQuery } from './queries';
import {
  describeHyperdriveSettings,
  formatCachingEffect,
  toSettingsValues,
} from './settingsValues';

const t = getTranslator('hyperdrive');
const tCommon = getTranslator('common');

function HyperdriveDetail({ scope, config: row }: HyperdrivePageProps): ReactElement {
  const openPage = useOpenPage();
  const confirmChange = useConfirmChange();
  const copyToClipboard = useCopyToClipboard();
  const query = useDetailQuery(hyperdriveConfigQuery, { ...scope, configId: row.id }, row);
  const config = query.data;
  const { name, origin } = config;
  const settings = toSettingsValues(config);
  const pageProps = { scope, config };

  function confirmRestart(): void {
    confirmChange({
      title: t('restart.title', { name }),
      message: t('restart.message'),
      confirmLabel: t('restart.action'),
      icon: RotateCw,
      isDestructive: true,
      change: buildHyperdriveChange(pageProps, 'restart', restartHyperdrivePool),
      successMessage: t('restart.done'),
    });
  }

  return (
    <DetailPage
      title={t('detailTitle')}
      scope={scope}
      query={query}
      mainAction={{
        label: t('editSettings'),
        permission: 'hyperdrive.edit',
        onPress: () => openPage(hyperdriveSettingsFormPage, pageProps),
      }}
    >
      <ResourceHeading
        icon={DatabaseZap}
        title={name}
        status={getCachingStatus(config)}
        caption={formatDatabaseEngine(config)}
        explanation={formatCachingEffect(settings)}
        explanationTone="accent"
      />
      <Section title={t('sections.origin')}>
        <RowGroup>
          <ValueRow label={t('fields.network')} value={t(`networks.${getOriginNetwork(config)}`)} />
          {origin?.service_id ? (
            <ValueRow
              label={t('fields.serviceId')}
              value={origin.service_id}
              isMonospace
              onCopy={copyToClipboard}
            />
          ) : null}
          {describeOriginValues(toOriginValues(config)).map(({ label, value }) => (
            <ValueRow
              key={label}
              label={label}
              value={value}
              isMonospace
              onCopy={copyToClipboard}
            />
          ))}
          <ValueRow label={t('fields.password')} value={MASKED_VALUE} isMonospace />
        </RowGroup>
      </Section>
      <Section title={t('sections.settings')}>
        <RowGroup>
          {describeHyperdriveSettings(settings).map(({ label, value }) => (
            <ValueRow key={label} label={label} value={value} />
          ))}
        </RowGroup>
      </Section>
      <Section title={tCommon('details')}>
        <RowGroup>
          {config.restarted_on ? (
            <ValueRow
              label={t('fields.restarted')}
              value={formatRelativeTime(config.restarted_on)}
            />
          ) : null}
          <ValueRow label={tCommon('created')} value={formatDate(config.created_on)} />
          <ValueRow label={t('fields.id')} value={config.id} isMonospace onCopy={copyToClipboard} />
        </RowGroup>
      </Section>
      <ChangeSection>
        <ChangeRow
          scope={scope}
          permission="hyperdrive.edit"
          icon={KeyRound}
          title={t('editOrigin')}
          onPress={() => openPage(hyperdriveOriginFormPage, pageProps)}
        />
        <ChangeRow
          scope={scope}
          permission="hyperdrive.edit"
          icon={RotateCw}
          title={t('restart.action')}
          onPress={confirmRestart}
        />
        <DeleteResourceRow
          confirmLabel={t('remove.action')}
          title={t('remove.title', { name })}
          message={t('remove.message')}
          typedName={name}
          change={buildHyperdriveChange(pageProps, 'delete', deleteHyperdriveConfig)}
          successMessage={t('remove.done')}
        />
      </ChangeSection>
    </DetailPage>
  );
}

export const hyperdriveDetailPage = definePage('hyperdriveDetail', HyperdriveDetail);
