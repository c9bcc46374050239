import type { ReactElement } from 'react';

import { ListRow, RowGroup, Section } from '../../components';
import { useAppDispatch, useAppSelector, useToast } from '../../hooks';
import { getTranslator } from '../../i18n';
import { formatRelativeTime, joinDetails } from '../../i18n/format';
import { purgeRequestEdited } from '../../store/purge/purgeDraftsSlice';
import { selectRecentPurges, type RecentPurge } from '../../store/purge/recentPurges';
import type { ZoneTabProps } from '../zoneDetail/zoneTabProps';
import type { OpenStep } from './flow/usePurgeFlow';
import {
  formatPurgeOptions,
  formatPurgeSubject,
  getPurgeStatus,
  PURGE_STATUS_TONES,
} from './presentation';

const t = getTranslator('purge');

/** Omits the scheme of a URL, and the apex before a path. */
function abbreviateTarget(target: string, zoneName: string): string {
  const homeUrl = `https://${zoneName}/`;
  return (target === homeUrl ? zoneName : target.replace(homeUrl, '/')).replace(/^https:\/\//, '');
}

export function RecentPurgesSection({
  zone,
  scope,
  openStep,
}: ZoneTabProps & { openStep: OpenStep }): ReactElement | null {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const recentPurges = useAppSelector(state => selectRecentPurges(state, scope));
  if (recentPurges.length === 0) {
    return null;
  }

  function renderRow(attempt: RecentPurge): ReactElement {
    const request = attempt.purge;
    const status = getPurgeStatus(attempt);
    const shortTargets = request.targets.map(target => abbreviateTarget(target, zone.name));

    function editPurge(): void {
      dispatch(purgeRequestEdited({ scope, zoneName: zone.name, request }));
      showToast(t('recent.addedToEditor'));
    }

    return (
      <ListRow
        key={attempt.id}
        title={joinDetails(formatPurgeSubject(request), formatRelativeTime(attempt.at))}
        subtitle={joinDetails(formatPurgeOptions(request), shortTargets.join(', '))}
        maxLineCount={1}
        status={{ label: t(`result.statuses.${status}`), tone: PURGE_STATUS_TONES[status] }}
        onPress={() => openStep({ type: 'recent', zone, attempt, onEdit: editPurge })}
      />
    );
  }

  return (
    <Section title={t('recent.title')}>
      <RowGroup>{recentPurges.map(renderRow)}</RowGroup>
    </Section>
  );
}
