import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { HStack, RowGroup, Text, TextButton, VStack } from '../../../components';
import type { PurgeEntry } from '../../../core/purge/purgeEntry';
import { getTranslator } from '../../../i18n';
import { spacing } from '../../../theme';
import {
  describeDiagnosticGroup,
  groupDiagnostics,
  type DiagnosticGroup,
} from './diagnosticGroups';
import { EntryStatusIcon } from './EntryRows';
import type { Fix } from './textFixes';
import type { PurgeEditor } from './usePurgeEditor';

const t = getTranslator('purge');

const MAX_GROUP_COUNT = 8;
const MIN_TEXT_WIDTH = 170;

interface DiagnosticListProps {
  editor: PurgeEditor;
  entries: readonly PurgeEntry[];
  getFixes: (group: DiagnosticGroup, editor: PurgeEditor) => Fix[];
}

/** Names each problem's lines. Its fixes move below the text when they do not fit beside it. */
export function DiagnosticList({ editor, entries, getFixes }: DiagnosticListProps): ReactElement {
  const groups = groupDiagnostics(entries);
  return (
    <RowGroup>
      {groups.slice(0, MAX_GROUP_COUNT).map(group => {
        const { title, message } = describeDiagnosticGroup(group, editor);
        const fixes = getFixes(group, editor);
        return (
          <HStack key={group.key} gap="md" align="flex-start" style={styles.row}>
            <EntryStatusIcon entry={group.entries[0]} size="regular" />
            <HStack gap="md" rowGap="sm" canWrap isFlexible>
              <VStack accessible gap="xxs" style={styles.texts}>
                <Text variant="secondary" isStrong>
                  {title}
                </Text>
                <Text variant="secondary" color="textMuted">
                  {message}
                </Text>
              </VStack>
              {fixes.length > 0 && (
                <HStack gap="screen" rowGap="none" canWrap style={styles.fixes}>
                  {fixes.map(fix => (
                    <TextButton key={fix.label} {...fix} />
                  ))}
                </HStack>
              )}
            </HStack>
          </HStack>
        );
      })}
      {groups.length > MAX_GROUP_COUNT && (
        <Text variant="secondary" color="textMuted" style={styles.row}>
          {t('editor.moreProblems', { count: groups.length - MAX_GROUP_COUNT })}
        </Text>
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.card, paddingVertical: spacing.md },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_TEXT_WIDTH },
  // Offsets the part of each touch target that is outside its label.
  fixes: { flexShrink: 1, marginVertical: -spacing.sm },
});
