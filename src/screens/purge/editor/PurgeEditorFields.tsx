import Trash2 from 'lucide-react-native/icons/trash-2';
import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';

import { Card, IconTile, RowGroup, Text, VStack } from '../../../components';
import type { PurgeTargetMode } from '../../../core/purge/purgeRequest';
import { getTranslator } from '../../../i18n';
import { formatPurgeAction } from '../presentation';
import { DiagnosticList } from './DiagnosticList';
import { OptionsRow } from './OptionsRow';
import { PathHostnameRow } from './PathHostnameRow';
import { TargetInput } from './TargetInput';
import type { getTextFixes } from './textFixes';
import type { PurgeEditor } from './usePurgeEditor';

const t = getTranslator('purge');

const TYPING_TIMEOUT_MS = 900;
/** Below a longer list, the problems would be off screen. */
const MAX_ENTRY_COUNT_ABOVE_DIAGNOSTICS = 10;

interface PurgeEditorFieldsProps extends PropsWithChildren {
  editor: PurgeEditor;
  getFixes: typeof getTextFixes;
}

function EverythingCard({ editor: { request, zone } }: { editor: PurgeEditor }): ReactElement {
  const explanationKey = request.isInvalidation
    ? 'invalidationEffect'
    : 'modes.everything.explanation';
  return (
    <Card>
      <IconTile icon={Trash2} tone="danger" />
      <VStack gap="xxs">
        <Text isStrong>{formatPurgeAction(request)}</Text>
        <Text variant="secondary" color="textMuted">
          {t(explanationKey, { zoneName: zone.displayName })}
        </Text>
      </VStack>
    </Card>
  );
}

function TargetFields({
  editor,
  mode,
  getFixes,
  children,
}: PurgeEditorFieldsProps & { mode: PurgeTargetMode }): ReactElement {
  const [keystrokeCount, setKeystrokeCount] = useState(0);
  useEffect(() => {
    if (keystrokeCount === 0) {
      return undefined;
    }
    const timer = setTimeout(() => setKeystrokeCount(0), TYPING_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [keystrokeCount]);

  // A line that is still being typed is incomplete, not wrong.
  const incompleteLineNumber = keystrokeCount > 0 ? editor.entries.at(-1)?.lineNumber : undefined;
  const isLongList = editor.entries.length > MAX_ENTRY_COUNT_ABOVE_DIAGNOSTICS;
  const diagnosticList = (
    <DiagnosticList
      editor={editor}
      entries={editor.entries.filter(
        ({ code, lineNumber }) => code === 'tooManyTargets' || lineNumber !== incompleteLineNumber,
      )}
      getFixes={getFixes}
    />
  );
  return (
    <>
      {isLongList && diagnosticList}
      <TargetInput
        editor={editor}
        mode={mode}
        onKeystroke={() => setKeystrokeCount(count => count + 1)}
      >
        {children}
      </TargetInput>
      {!isLongList && diagnosticList}
    </>
  );
}

/** The targets of a purge with their problems. `children` are extra toolbar buttons. */
export function PurgeEditorFields(props: PurgeEditorFieldsProps): ReactElement {
  const { mode } = props.editor;
  return mode === 'everything' ? (
    <EverythingCard editor={props.editor} />
  ) : (
    <TargetFields key={mode} {...props} mode={mode} />
  );
}

export function PurgeSettingRows({ editor }: { editor: PurgeEditor }): ReactElement {
  const acceptsPaths = editor.mode === 'files' || editor.mode === 'prefixes';
  return (
    <RowGroup>
      {acceptsPaths && <PathHostnameRow editor={editor} />}
      <OptionsRow editor={editor} />
    </RowGroup>
  );
}
