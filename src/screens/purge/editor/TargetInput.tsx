import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { useRef, useState, type PropsWithChildren, type ReactElement } from 'react';
import { Platform, StyleSheet, TextInput, View } from 'react-native';

import {
  Card,
  HStack,
  LITERAL_INPUT_PROPS,
  Separator,
  Text,
  TextButton,
  Touchable,
} from '../../../components';
import { appendLines } from '../../../core/purge/editInputText';
import { isInputTooLarge } from '../../../core/purge/inputLines';
import type { PurgeTargetMode } from '../../../core/purge/purgeRequest';
import { useServices, useToast } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import { formatNumber } from '../../../i18n/format';
import { createThemedStyles, sizes, spacing, typography, useColors } from '../../../theme';
import { EntryRows } from './EntryRows';
import type { PurgeEditor } from './usePurgeEditor';

const t = getTranslator('purge');
const tCommon = getTranslator('common');

// On Android, `url` clears `TYPE_CLASS_TEXT`, without which the keyboard has no line break key.
const ADDRESS_INPUT_MODE = Platform.OS === 'android' ? 'text' : 'url';

interface TargetInputProps {
  editor: PurgeEditor;
  mode: PurgeTargetMode;
  /** Called for a change of one character, but not for a paste. */
  onKeystroke: () => void;
}

/** A multi-line input while focused, and checked rows otherwise. `children` join its toolbar. */
export function TargetInput({
  editor,
  mode,
  onKeystroke,
  children,
}: PropsWithChildren<TargetInputProps>): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const showToast = useToast();
  const { clipboard } = useServices();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const [clearedText, setClearedText] = useState('');
  const { inputText } = editor.draft;
  const targetCount = editor.request.targets.length;
  const showsRows = !isFocused && editor.entries.length > 0;

  function setInputText(text: string): void {
    if (isInputTooLarge(text)) {
      showToast(t('editor.inputTooLarge'), 'failure');
    } else {
      editor.updateDraft({ inputText: text });
      setClearedText('');
    }
  }

  function clearText(): void {
    setInputText('');
    setClearedText(inputText);
  }

  function appendPastedText(text: string): void {
    if (text.trim() === '') {
      showToast(t('editor.emptyClipboard'), 'failure');
    } else {
      setInputText(appendLines(inputText, [text]));
      inputRef.current?.blur();
    }
  }

  return (
    <Card variant="flush" style={isFocused && styles.focused}>
      <HStack gap="md" style={styles.header}>
        <Text variant="secondary" isStrong style={styles.label}>
          {t(`modes.${mode}.inputLabel`)}
        </Text>
        <Text
          variant="caption"
          color={targetCount > editor.maxTargetCount ? 'danger' : 'textSubtle'}
        >
          {t('editor.targetCount', {
            total: formatNumber(targetCount),
            max: editor.maxTargetCount,
          })}
        </Text>
        {inputText !== '' && <TextButton label={t('editor.clear')} onPress={clearText} />}
        {inputText === '' && clearedText !== '' && (
          <TextButton label={t('editor.undoClear')} onPress={() => setInputText(clearedText)} />
        )}
      </HStack>
      <Text variant="secondary" color="textMuted" style={styles.explanation}>
        {t(`modes.${mode}.explanation`)}
      </Text>
      {/* The rows size the input even while hidden, so nothing moves when the focus changes. */}
      <View>
        <TextInput
          {...LITERAL_INPUT_PROPS}
          ref={inputRef}
          multiline
          aria-label={t(`modes.${mode}.inputLabel`)}
          inputMode={mode === 'tags' ? 'text' : ADDRESS_INPUT_MODE}
          placeholder={t(`modes.${mode}.placeholder`, { zoneName: editor.zone.displayName })}
          placeholderTextColor={colors.textSubtle}
          value={inputText}
          onChangeText={text => {
            setInputText(text);
            if (Math.abs(text.length - inputText.length) === 1) {
              onKeystroke();
            }
          }}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[StyleSheet.absoluteFill, styles.input, showsRows && styles.transparent]}
        />
        <View aria-hidden={!showsRows} style={!showsRows && [styles.transparent, styles.inert]}>
          <Touchable
            accessibilityHint={t('editor.editHint')}
            onPress={() => inputRef.current?.focus()}
            style={styles.rows}
          >
            <EntryRows entries={editor.entries} />
          </Touchable>
        </View>
      </View>
      <Separator />
      <HStack gap="md" rowGap="none" justify="space-evenly" canWrap style={styles.toolbar}>
        <TextButton
          icon={ClipboardPaste}
          label={tCommon('paste')}
          onPress={() =>
            void clipboard
              .getText()
              .then(appendPastedText, () => showToast(t('editor.clipboardUnreadable'), 'failure'))
          }
        />
        {children}
      </HStack>
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  focused: { borderColor: colors.accent },
  header: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.card },
  label: { flex: 1, paddingVertical: spacing.md },
  // The header is as tall as a touch target, which leaves space below its label.
  explanation: { marginTop: -spacing.md, paddingHorizontal: spacing.card, pointerEvents: 'none' },
  input: {
    ...typography.mono,
    lineHeight: typography.mono.lineHeight + spacing.xs,
    paddingHorizontal: spacing.card,
    paddingTop: spacing.sm + spacing.xxs,
    paddingBottom: spacing.none,
    textAlignVertical: 'top',
    color: colors.text,
  },
  rows: {
    minHeight: sizes.multilineInput,
    justifyContent: 'flex-start',
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.sm,
  },
  transparent: { opacity: 0 },
  inert: { pointerEvents: 'none' },
  toolbar: { paddingVertical: spacing.xxs },
}));
