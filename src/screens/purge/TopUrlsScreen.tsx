import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useMemo, useState, type ReactElement } from 'react';

import {
  Button,
  ListScreen,
  MessageState,
  ModalFrame,
  NoMatchState,
  OptionRow,
  SearchField,
  Text,
} from '../../components';
import { QueryFallback, StatusBanners } from '../../containers';
import { formatHostname } from '../../core/network/hostname';
import { formatInputLine } from '../../core/purge/editInputText';
import { parsePurgeTargets } from '../../core/purge/parsePurgeTargets';
import type { ZoneScope } from '../../core/scope/providerScope';
import { filterBySearchText } from '../../core/text/search';
import { useAppDispatch, useAppSelector, useProviderQuery, useZone } from '../../hooks';
import { getTranslator } from '../../i18n';
import { formatCount, joinDetails } from '../../i18n/format';
import type { TopUrl } from '../../services/provider/topUrls';
import { purgeLinesAdded, selectPurgeDraft } from '../../store/purge/purgeDraftsSlice';
import { topUrlsQuery } from '../../store/purge/topUrlsQuery';
import { selectZoneChoices } from '../../store/zones/zoneChoicesSlice';
import type { ScreenProps } from '../../types/routes';
import { formatPurgeSubject } from './presentation';

const t = getTranslator('purge');

function formatUrl({ host, path }: TopUrl): string {
  return `https://${host}${path}`;
}

/** Returns the targets of the zone's URL draft. */
function useDraftUrls(scope: ZoneScope): string[] {
  const zoneName = useZone(scope)?.name ?? '';
  const draft = useAppSelector(state => selectPurgeDraft(state, scope, 'files'));
  const defaultHostname = useAppSelector(state => selectZoneChoices(state, scope)?.purgeHostname);
  return useMemo(
    () => parsePurgeTargets({ ...draft, mode: 'files', zoneName, defaultHostname }).targets,
    [defaultHostname, draft, zoneName],
  );
}

export function TopUrlsScreen({ navigation, route }: ScreenProps<'TopUrls'>): ReactElement {
  const { scope } = route.params;
  const dispatch = useAppDispatch();
  const query = useProviderQuery(topUrlsQuery, scope);
  const draftUrls = useDraftUrls(scope);
  const [searchText, setSearchText] = useState('');
  const [selectedUrls, setSelectedUrls] = useState<string[]>([]);
  const topUrls = query.data ?? [];
  const subject = formatPurgeSubject({ mode: 'files', targets: selectedUrls });

  function addSelectedUrls(): void {
    const lines = selectedUrls.map(url => formatInputLine('files', url));
    dispatch(purgeLinesAdded({ scope, mode: 'files', lines }));
    setSelectedUrls([]);
    navigation.goBack();
  }

  function renderRow(topUrl: TopUrl): ReactElement {
    const { host, path, requestCount } = topUrl;
    const url = formatUrl(topUrl);
    const isInDraft = draftUrls.includes(url);
    const isSelected = selectedUrls.includes(url);
    const description = joinDetails(
      formatHostname(host),
      isInDraft
        ? t('topUrls.alreadyAdded')
        : t('topUrls.requestCount', { count: requestCount, total: formatCount(requestCount) }),
    );
    return (
      <OptionRow
        role="checkbox"
        option={{ value: url, label: path, description, isDisabled: isInDraft }}
        isChecked={isSelected || isInDraft}
        onPress={() =>
          setSelectedUrls(
            isSelected ? selectedUrls.filter(other => other !== url) : [...selectedUrls, url],
          )
        }
      />
    );
  }

  function renderEmptyState(): ReactElement {
    if (query.data === undefined) {
      return <QueryFallback query={query} />;
    }
    return topUrls.length === 0 ? (
      <MessageState
        icon={TrendingUp}
        title={t('topUrls.emptyTitle')}
        message={t('topUrls.emptyMessage')}
      />
    ) : (
      <NoMatchState searchText={searchText} onClear={() => setSearchText('')} />
    );
  }

  return (
    <ModalFrame title={t('topUrls.title')} onClose={navigation.goBack}>
      <ListScreen
        items={filterBySearchText(
          topUrls,
          searchText,
          topUrl => `${formatUrl(topUrl)} ${formatHostname(topUrl.host)}`,
        )}
        getKey={formatUrl}
        renderRow={renderRow}
        emptyState={renderEmptyState()}
        onRefresh={query.refetch}
        header={
          <>
            <StatusBanners query={query} />
            <SearchField
              value={searchText}
              onChangeText={setSearchText}
              placeholder={t('topUrls.search')}
            />
            <Text variant="secondary" color="textMuted">
              {t('topUrls.caption')}
            </Text>
          </>
        }
        footer={
          <Button
            label={selectedUrls.length === 0 ? t('topUrls.addNone') : t('topUrls.add', { subject })}
            isDisabled={selectedUrls.length === 0}
            onPress={addSelectedUrls}
          />
        }
      />
    </ModalFrame>
  );
}
