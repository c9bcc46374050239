import type { ReactElement } from 'react';

import { Badge, ListRow } from '../../components';
import type { ActivityEntry } from '../../core/activity/activityEntry';
import { useAppSelector, useConnectionId } from '../../hooks';
import { joinDetails } from '../../i18n/format';
import { selectUndoAttempt } from '../../store/activity/activitySelectors';
import { selectConnections } from '../../store/connections/connectionsSlice';
import { formatConnectionLabel, getEntryAppearance } from './entryPresentation';

interface ActivityRowProps {
  entry: ActivityEntry;
  formatTimestamp: (timestamp: string) => string;
  isSelected?: boolean;
  onPress: () => void;
}

/** An entry of another connection names it, because two connections can have zones of one name. */
export function ActivityRow({
  entry,
  formatTimestamp,
  ...rowProps
}: ActivityRowProps): ReactElement {
  const connections = useAppSelector(selectConnections);
  const isOtherConnection = useConnectionId() !== entry.connectionId;
  const undoAttempt = useAppSelector(state => selectUndoAttempt(state, entry.id));
  const { status, ...iconProps } = getEntryAppearance(entry, undoAttempt);
  const hasBadge = status.tone !== 'success';

  return (
    <ListRow
      {...rowProps}
      {...iconProps}
      title={entry.summary}
      subtitle={joinDetails(
        entry.zoneName ?? entry.accountName,
        isOtherConnection && formatConnectionLabel(entry, connections),
        formatTimestamp(entry.at),
      )}
      maxLineCount={2}
      badge={hasBadge && <Badge {...status} />}
      hasChevron={!hasBadge}
    />
  );
}
