import Check from 'lucide-react-native/icons/check';
import CircleX from 'lucide-react-native/icons/circle-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { HStack, Icon, Text } from '../../../components';
import { getSeverity, type PurgeEntry } from '../../../core/purge/purgeEntry';
import { getTranslator } from '../../../i18n';
import { formatNumber } from '../../../i18n/format';
import { spacing } from '../../../theme';

const t = getTranslator('purge');

const MAX_ROW_COUNT = 40;
const MAX_WRAPPED_LINE_COUNT = 4;
const STATUS_ICONS = {
  valid: { icon: Check, color: 'success' },
  warning: { icon: TriangleAlert, color: 'warning' },
  error: { icon: CircleX, color: 'danger' },
} as const;

export function EntryStatusIcon({
  entry,
  size,
}: {
  entry: PurgeEntry;
  size: 'medium' | 'regular';
}): ReactElement {
  const status = getSeverity(entry) ?? 'valid';
  return <Icon {...STATUS_ICONS[status]} size={size} label={t(`editor.status.${status}`)} />;
}

/** One numbered row per value. Ignored text gets a row only when it is alone on its line. */
export function EntryRows({ entries }: { entries: readonly PurgeEntry[] }): ReactElement {
  const rowEntries = entries.filter(
    ({ code, lineNumber }, index) =>
      code !== 'ignoredText' || entries[index - 1]?.lineNumber !== lineNumber,
  );
  const shownEntries = rowEntries.slice(0, MAX_ROW_COUNT);
  const digitCount = String(shownEntries.at(-1)?.lineNumber).length;
  return (
    <>
      {shownEntries.map((entry, index) => (
        <HStack key={index} align="flex-start" style={styles.row}>
          <Text variant="mono" color="textSubtle" style={styles.fixed}>
            {String(entry.lineNumber).padStart(digitCount, '\u00A0')}
          </Text>
          <Text
            variant="mono"
            color={entry.isDuplicate || entry.code === 'ignoredText' ? 'textSubtle' : 'text'}
            numberOfLines={MAX_WRAPPED_LINE_COUNT}
            style={styles.text}
          >
            {entry.text}
          </Text>
          {entry.isDuplicate ? (
            <Text variant="caption" color="textSubtle" style={[styles.fixed, styles.note]}>
              {t('editor.status.duplicate')}
            </Text>
          ) : (
            <EntryStatusIcon entry={entry} size="medium" />
          )}
        </HStack>
      ))}
      {rowEntries.length > MAX_ROW_COUNT && (
        <Text variant="secondary" color="textSubtle" style={styles.row}>
          {t('editor.moreRows', { total: formatNumber(rowEntries.length - MAX_ROW_COUNT) })}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.xs },
  fixed: { flexShrink: 0 },
  text: { flex: 1 },
  note: { paddingTop: spacing.xxs },
});
