import type { TextButtonProps } from '../../../components';
import { getTranslator } from '../../../i18n';
import type { DiagnosticGroup } from './diagnosticGroups';
import type { PurgeEditor } from './usePurgeEditor';

const t = getTranslator('purge');

export type Fix = Pick<TextButtonProps, 'label' | 'onPress' | 'isDisabled'>;

export function createKeepHostnameFix({ entries }: DiagnosticGroup, editor: PurgeEditor): Fix {
  const allowedHostnames = editor.draft.allowedHostnames.concat(entries[0].hostname ?? []);
  return {
    label: t('fixes.keepHostname'),
    onPress: () => editor.updateDraft({ allowedHostnames }),
  };
}

/** Returns the fixes for `group` that change only the draft of `editor`. */
export function getTextFixes(group: DiagnosticGroup, editor: PurgeEditor): Fix[] {
  const { code, entries } = group;
  const removeFix: Fix = { label: t('fixes.remove'), onPress: () => editor.editEntries(entries) };
  const applySuggestions = (): void => editor.editEntries(entries, entry => entry.suggestion);
  switch (code) {
    case 'inputTooLarge':
      return [{ label: t('editor.clear'), onPress: () => editor.updateDraft({ inputText: '' }) }];
    case 'tooManyTargets':
    case 'wholeSite':
      return [];
    case 'foreignHost':
      return [createKeepHostnameFix(group, editor), removeFix];
    case 'wildcard':
    case 'prefixWithQuery':
      return editor.mode === 'prefixes'
        ? [{ label: t('fixes.usePrefix'), onPress: applySuggestions }]
        : [removeFix];
    case 'tagWithSpace':
      return [{ label: t('fixes.split'), onPress: applySuggestions }];
    case 'ambiguousName':
    case 'ambiguousPunctuation':
    case 'decomposedAccents':
    case 'possiblyJoined':
    case 'prefixTooDeep':
    case 'trailingPunctuation':
      return [{ label: t('fixes.fix'), onPress: applySuggestions }];
    case 'assumedPath':
    case 'credentialsRemoved':
    case 'ignoredText':
    case 'pathIgnored': {
      const keepOnlyTargets = (): void => editor.editEntries(entries, ({ target }) => target);
      return [{ label: t('fixes.cleanUp'), onPress: keepOnlyTargets }];
    }
    default:
      return [removeFix];
  }
}
