import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

import { Banner, RowGroup, Screen, Section } from '../../components';
import {
  ChangeSection,
  ErrorState,
  MissingPermissionNotice,
  StatusBanners,
} from '../../containers';
import type { ZoneScope } from '../../core/scope/providerScope';
import {
  useChangeAvailability,
  useOptionalProviderQuery,
  useProviderQuery,
  useRefresh,
  type QueryResult,
} from '../../hooks';
import { getTranslator } from '../../i18n';
import { describeChangeBlocker } from '../../i18n/describeError';
import type { ZoneSetting } from '../../services/provider/zoneSettings';
import { zoneSettingQuery } from '../../store/zoneSettings/zoneSettingQuery';
import type { ZoneTabProps } from '../zoneDetail/zoneTabProps';
import type { SettingId } from './settingDefinitions';
import { SettingRow } from './SettingRow';

const t = getTranslator('zoneSettings');

/** While the permission is denied, only `ssl` is requested: six denials could lock the token out. */
function useSettingQueries(scope: ZoneScope): Record<SettingId, QueryResult<ZoneSetting>> {
  const getArgs = (settingId: SettingId): ZoneScope & { settingId: string } => ({
    ...scope,
    settingId,
  });
  return {
    ssl: useProviderQuery(zoneSettingQuery, getArgs('ssl')),
    always_use_https: useOptionalProviderQuery(zoneSettingQuery, getArgs('always_use_https')),
    min_tls_version: useOptionalProviderQuery(zoneSettingQuery, getArgs('min_tls_version')),
    development_mode: useOptionalProviderQuery(zoneSettingQuery, getArgs('development_mode')),
    brotli: useOptionalProviderQuery(zoneSettingQuery, getArgs('brotli')),
    security_level: useOptionalProviderQuery(zoneSettingQuery, getArgs('security_level')),
  };
}

function BlockerNotice({ scope }: { scope: ZoneScope }): ReactElement | null {
  const availability = useChangeAvailability(scope, 'zoneSettings.edit');
  const reason = describeChangeBlocker(availability);
  if (availability.blocker === 'denied') {
    return <MissingPermissionNotice scope={scope} permission="zoneSettings.edit" title={reason} />;
  }
  return reason === undefined ? null : <Banner tone="neutral" icon={Lock} message={reason} />;
}

export function ZoneSettingsTab({ zone, scope }: ZoneTabProps): ReactElement {
  const queriesById = useSettingQueries(scope);
  const queries = Object.values(queriesById);
  const refresh = useRefresh(scope, queries);
  const { error, permission } = queriesById.ssl;

  function renderRow(settingId: SettingId): ReactElement {
    return (
      <SettingRow zone={zone} scope={scope} settingId={settingId} query={queriesById[settingId]} />
    );
  }

  return (
    <Screen onRefresh={refresh}>
      <StatusBanners query={queries.find(query => query.data && query.error) ?? queriesById.ssl} />
      {error && queries.every(query => query.data === undefined && !query.isFetching) ? (
        <ErrorState error={error} permission={permission} onRetry={refresh} />
      ) : (
        <>
          <BlockerNotice scope={scope} />
          <ChangeSection title={t('sections.encryption')}>
            {renderRow('ssl')}
            {renderRow('always_use_https')}
            {renderRow('min_tls_version')}
          </ChangeSection>
          <ChangeSection title={t('sections.speed')}>
            {renderRow('development_mode')}
            {renderRow('brotli')}
          </ChangeSection>
          <Section title={t('sections.security')} footnote={t('securityNote')} hasEditLabel>
            <RowGroup>{renderRow('security_level')}</RowGroup>
          </Section>
        </>
      )}
    </Screen>
  );
}
