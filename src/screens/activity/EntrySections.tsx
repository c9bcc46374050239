import type { ReactElement } from 'react';

import { findWorkspaceItem } from '../../catalog/registry';
import { FieldChangeList, ListRow, RowGroup, Section, ValueRow } from '../../components';
import type { ActivityEntry } from '../../core/activity/activityEntry';
import {
  useAppNavigation,
  useAppSelector,
  useConnectionId,
  useCopyToClipboard,
  useZone,
  useAppDispatch,
} from '../../hooks';
import { getTranslator } from '../../i18n';
import { formatDateTime, formatRecentTime } from '../../i18n/format';
import { selectConnections } from '../../store/connections/connectionsSlice';
import { navigationRequested } from '../../store/navigation/navigationRequestSlice';
import { ActivityRow } from './ActivityRow';
import { formatConnectionLabel } from './entryPresentation';

const t = getTranslator('activity');
const tCommon = getTranslator('common');

interface EntryProps {
  entry: ActivityEntry;
}

export function ChangedValueSections({
  entry: { fieldChanges, purge, result },
}: EntryProps): ReactElement {
  const copyToClipboard = useCopyToClipboard();

  return (
    <>
      {fieldChanges.length > 0 && (
        <Section title={t(result === 'success' ? 'entry.changed' : 'entry.attempted')}>
          <FieldChangeList fieldChanges={fieldChanges} />
        </Section>
      )}
      {purge && purge.mode !== 'everything' && (
        <Section
          title={t(`entry.purgeTargets.${purge.mode}`)}
          action={{
            label: tCommon('copy'),
            onPress: () => copyToClipboard(purge.targets.join('\n')),
          }}
        >
          <RowGroup>
            {purge.targets.map(target => (
              <ListRow key={target} title={target} titleVariant="mono" />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}

/** Links an entry to its undo, or an undo to its entry. */
export function RelatedEntrySection({
  title,
  entry,
}: EntryProps & { title: string }): ReactElement {
  const navigation = useAppNavigation();

  return (
    <Section title={title}>
      <RowGroup>
        <ActivityRow
          entry={entry}
          formatTimestamp={formatRecentTime}
          onPress={() => navigation.navigate('ActivityEntry', { entryId: entry.id })}
        />
      </RowGroup>
    </Section>
  );
}

export function EntryDetailsSection({ entry }: EntryProps): ReactElement {
  const dispatch = useAppDispatch();
  const connections = useAppSelector(selectConnections);
  const isActiveConnection = useConnectionId() === entry.connectionId;
  const zone = useZone(entry);
  const item = findWorkspaceItem(entry.itemKey);
  const openZone =
    zone && isActiveConnection
      ? () => dispatch(navigationRequested({ destination: { type: 'zone', zoneId: zone.id } }))
      : undefined;

  return (
    <Section title={tCommon('details')}>
      <RowGroup>
        <ValueRow label={t('entry.time')} value={formatDateTime(entry.at)} />
        {item && <ValueRow label={t('entry.product')} value={item.title} />}
        {entry.zoneName !== undefined && (
          <ValueRow label={t('entry.zone')} value={entry.zoneName} onPress={openZone} />
        )}
        {entry.accountName !== undefined && (
          <ValueRow label={t('entry.account')} value={entry.accountName} />
        )}
        <ValueRow label={t('entry.connection')} value={formatConnectionLabel(entry, connections)} />
      </RowGroup>
    </Section>
  );
}
